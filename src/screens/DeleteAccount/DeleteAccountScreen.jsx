import Upload from 'lucide-react-native/icons/upload';
import { z } from 'zod';
import { useDeleteAccountMutation } from '../../api/account';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { PageHeading } from '../../components/layout/PageHeading';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { ActionRow } from '../../components/ui/ActionRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { useForm } from '../../hooks/useForm';
import { normalizeHandle } from '../../lib/users';
import { useAccount } from '../../session/SessionContext';
import { useClearSession } from '../../session/useSignOut';

export function DeleteAccountScreen({ navigation }) {
  const { handle } = useAccount();
  const clearSession = useClearSession();
  const [deleteAccount] = useDeleteAccountMutation();
  const form = useForm({
    initialValues: { confirmation: '' },
    schema: z.object({ confirmation: z.literal(handle) }),
    messages: { confirmation: `That isn't your handle. Type ${handle}` },
    getPayload: values => ({
      confirmation: normalizeHandle(values.confirmation),
    }),
    async onSubmit() {
      await deleteAccount().unwrap();
      clearSession();
    },
  });

  return (
    <Screen
      footer={
        <SubmitButton form={form} variant="danger" label="Delete my account" />
      }
    >
      <ScreenScrollView>
        <PageHeading
          title="Delete your account?"
          description="Your profile, logs, shows, lists, comments and follows are erased right away, from Earmark and from this phone. This can't be undone."
        />
        <RowGroup>
          <ActionRow
            icon={Upload}
            label="Export everything first"
            description="Keep a copy of your history."
            onPress={() => navigation.push('Export')}
          />
        </RowGroup>
        <TextField
          label="Your handle"
          hint={`Type ${handle} to confirm`}
          autoCapitalize="none"
          autoCorrect={false}
          {...form.getFieldProps('confirmation')}
        />
      </ScreenScrollView>
    </Screen>
  );
}
