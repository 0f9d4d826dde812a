import { useEffect } from 'react';
import { View } from 'react-native';
import { useVerifyCodeMutation } from '../../api/auth';
import { zCodeSignIn } from '../../api/generated/schemas';
import { CODE_LENGTH, CodeField } from '../../components/form/CodeField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { PageHeading } from '../../components/layout/PageHeading';
import { Button } from '../../components/ui/Button';
import { useForm } from '../../hooks/useForm';
import { useSendCode } from '../../hooks/useSendCode';
import { useSession } from '../../session/SessionContext';

export function CodeStep({ step, onStepChange }) {
  const { email, isPasswordReset } = step;
  const { startSession } = useSession();
  const [verifyCode] = useVerifyCodeMutation();
  const { sendCode, isSending } = useSendCode(email);
  const form = useForm({
    initialValues: { email, code: '' },
    schema: zCodeSignIn,
    messages: { code: `Enter all ${CODE_LENGTH} digits` },
    async onSubmit(payload) {
      startSession(await verifyCode(payload).unwrap(), { isPasswordReset });
    },
  });

  const { submitForm } = form;
  const { code } = form.values;
  useEffect(() => {
    if (code.length === CODE_LENGTH) {
      submitForm();
    }
  }, [code, submitForm]);

  return (
    <>
      <PageHeading
        title="Check your email"
        description={`We sent a code to ${email}.`}
      />
      <CodeField {...form.getFieldProps('code')} />
      <SubmitButton form={form} label="Sign in" />
      <View>
        <Button
          variant="text"
          label="Send a new code"
          isLoading={isSending}
          onPress={sendCode}
        />
        <Button
          variant="text"
          label="Use a different email"
          onPress={() => onStepChange({ ...step, name: 'email' })}
        />
      </View>
    </>
  );
}
