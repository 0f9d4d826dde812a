import { TextField } from '../form/TextField';
import { HANDLE_RULE } from './useProfileForm';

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
