import Share from 'lucide-react-native/icons/share';
import { ActionRow } from '../../components/ui/ActionRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { ContactMatchingRow } from '../../components/users/ContactMatchingRow';
import { useShareLink } from '../../hooks/useShareLink';
import { useAccount } from '../../session/SessionContext';

/** The rows that make the user discoverable: the profile link and contact matching. */
export function DiscoveryRows() {
  const account = useAccount();
  const shareLink = useShareLink();
  return (
    <RowGroup>
      <ActionRow
        icon={Share}
        label="Share your profile"
        description={`@${account.handle}`}
        onPress={() => shareLink('user', account)}
      />
      <ContactMatchingRow />
    </RowGroup>
  );
}
