import LogIn from 'lucide-react-native/icons/log-in';
import { StyleSheet, View } from 'react-native';
import { useRequestCodeMutation } from '../../api/auth';
import { zCodeRequest } from '../../api/generated/schemas';
import { SubmitButton } from '../../components/form/SubmitButton';
import { PageHeading } from '../../components/layout/PageHeading';
import { Notice } from '../../components/states/Notice';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { LegalLinks } from '../../components/users/LegalLinks';
import { useForm } from '../../hooks/useForm';
import { useSession } from '../../session/SessionContext';
import { EMAIL_MESSAGE, EmailField, normalizeEmail } from './EmailField';
import { PendingSubjectNotice } from './PendingSubjectNotice';

export function EmailStep({ step, onStepChange }) {
  const { expiredEmail } = useSession();
  const [requestCode] = useRequestCodeMutation();
  const form = useForm({
    initialValues: { email: step.email },
    schema: zCodeRequest,
    messages: { email: EMAIL_MESSAGE },
    getPayload: normalizeEmail,
    async onSubmit({ email }) {
      await requestCode({ email }).unwrap();
      onStepChange({ ...step, name: 'code', email });
    },
  });

  return (
    <>
      {step.isPasswordReset ? (
        <PageHeading
          title="Reset your password"
          description="Sign in with a code, then choose a new password."
        />
      ) : (
        <Text role="heading" variant="pageTitle">
          {'Every record.\nEvery show.\nAll in one place.'}
        </Text>
      )}
      {expiredEmail && (
        <Notice
          icon={LogIn}
          message="You were signed out. Sign in again and anything unsynced will be saved."
        />
      )}
      <PendingSubjectNotice />
      <EmailField
        {...form.getFieldProps('email')}
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label="Email me a code" />
      <Button
        variant="text"
        label="Use a password instead"
        onPress={() =>
          onStepChange({ name: 'password', email: form.values.email })
        }
      />
      {!step.isPasswordReset && (
        <View style={styles.signUpNote}>
          <Text variant="caption" color="textSecondary" align="center">
            {
              'New here? The code creates your account.\nBy continuing, you agree to these:'
            }
          </Text>
          <LegalLinks />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  signUpNote: { gap: 6 },
});
