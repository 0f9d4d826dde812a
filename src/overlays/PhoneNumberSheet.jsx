import { z } from 'zod';
import { useUpdateAccountMutation } from '../api/account';
import { zAccountUpdate } from '../api/generated/schemas';
import { SubmitButton } from '../components/form/SubmitButton';
import { TextField } from '../components/form/TextField';
import { Sheet } from '../components/ui/Sheet';
import { useForm } from '../hooks/useForm';
import { hashPhoneNumber } from '../lib/phoneNumbers';
import { useServices } from '../services/ServicesContext';
import { showToast } from './toast';

// The payload has the hash of the typed number under the name of its field.
const payloadSchema = z.object({ phone: zAccountUpdate.shape.phoneHash });

function PhoneNumberForm({ onSaved }) {
  const { locale } = useServices();
  const [updateAccount] = useUpdateAccountMutation();
  const form = useForm({
    initialValues: { phone: '' },
    schema: payloadSchema,
    messages: { phone: 'Enter the whole number, with + and its country code' },
    getPayload: ({ phone }) => ({
      phone: hashPhoneNumber(phone, locale.getRegion()),
    }),
    async onSubmit({ phone: phoneHash }) {
      await updateAccount({ discoverableByPhone: true, phoneHash }).unwrap();
      showToast('Your contacts can find you now');
      onSaved();
    },
  });

  return (
    <>
      <TextField
        label="Your phone number"
        hint="It's scrambled on this phone before it's sent, never shown, and erased when you turn this off."
        autoComplete="tel"
        inputMode="tel"
        {...form.getFieldProps('phone')}
      />
      <SubmitButton form={form} label="Turn on" />
    </>
  );
}

/** Opts in to contact matching. */
export function PhoneNumberSheet(sheetProps) {
  return (
    <Sheet
      title="Let contacts find you"
      message="People who have your number will see your profile when they sync their contacts."
      {...sheetProps}
    >
      <PhoneNumberForm onSaved={sheetProps.onClose} />
    </Sheet>
  );
}
