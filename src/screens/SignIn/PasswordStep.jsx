import { View } from 'react-native';
import { useVerifyPasswordMutation } from '../../api/auth';
import { zPasswordSignIn } from '../../api/generated/schemas';
import { PasswordField } from '../../components/form/PasswordField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { PageHeading } from '../../components/layout/PageHeading';
import { Button } from '../../components/ui/Button';
import { useForm } from '../../hooks/useForm';
import { useSession } from '../../session/SessionContext';
import { EMAIL_MESSAGE, EmailField, normalizeEmail } from './EmailField';

export function PasswordStep({ step, onStepChange }) {
  const { startSession } = useSession();
  const [verifyPassword] = useVerifyPasswordMutation();
  const form = useForm({
    initialValues: { email: step.email, password: '' },
    schema: zPasswordSignIn,
    messages: { email: EMAIL_MESSAGE, password: 'Enter your password' },
    getPayload: normalizeEmail,
    async onSubmit(payload) {
      startSession(await verifyPassword(payload).unwrap());
    },
  });
  const emailStep = { name: 'email', email: form.values.email };

  return (
    <>
      <PageHeading title="Welcome back" />
      <EmailField {...form.getFieldProps('email')} />
      <PasswordField
        label="Password"
        {...form.getFieldProps('password')}
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label="Sign in" />
      <View>
        <Button
          variant="text"
          label="Forgot password?"
          onPress={() => onStepChange({ ...emailStep, isPasswordReset: true })}
        />
        <Button
          variant="text"
          label="Use a code instead"
          onPress={() => onStepChange(emailStep)}
        />
      </View>
    </>
  );
}
