import { TextField } from '../../components/form/TextField';

export const EMAIL_MESSAGE = 'Enter an email address, like you@example.com';

export function normalizeEmail(values) {
  return { ...values, email: values.email.trim().toLowerCase() };
}

export function EmailField(fieldProps) {
  return (
    <TextField
      label="Email"
      placeholder="you@example.com"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
