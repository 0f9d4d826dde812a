import { Button } from '../ui/Button';
import { ErrorText } from './ErrorText';

/** Submits `form`, the result of useForm, and shows an error that belongs to no field. */
export function SubmitButton({ form, ...buttonProps }) {
  return (
    <>
      <ErrorText message={form.submitError} align="center" />
      <Button
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
        {...buttonProps}
      />
    </>
  );
}
