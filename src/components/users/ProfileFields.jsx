import { TextField } from '../form/TextField';

const HANDLE_RULE = '3 to 20 letters (a–z), numbers or underscores';

export const PROFILE_MESSAGES = {
  displayName: 'Enter a name of up to 50 characters',
  handle: `Use ${HANDLE_RULE}`,
};

export function normalizeProfile(values) {
  return {
    ...values,
    displayName: values.displayName.trim(),
    handle: values.handle.trim().replace(/^@/, '').toLowerCase(),
  };
}

export function ProfileFields({ form }) {
  return (
    <>
      <TextField
        label="Display name"
        autoComplete="name"
        {...form.getFieldProps('displayName')}
      />
      <TextField
        label="Handle"
        hint={HANDLE_RULE}
        autoCapitalize="none"
        autoCorrect={false}
        {...form.getFieldProps('handle')}
      />
    </>
  );
}
