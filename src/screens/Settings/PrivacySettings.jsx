import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import { getPagedItems } from '../../api/pagination';
import { useGetBlockedUsersInfiniteQuery } from '../../api/users';
import { FormField } from '../../components/form/FormField';
import { ActionRow } from '../../components/ui/ActionRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { ContactMatchingRow } from '../../components/users/ContactMatchingRow';

function formatBlockedCount({ data, hasNextPage }) {
  const blockedCount = getPagedItems(data).length;
  if (blockedCount === 0) {
    return 'None';
  }
  return hasNextPage ? `${blockedCount}+` : String(blockedCount);
}

export function PrivacySettings() {
  const navigation = useNavigation();
  const blockedQuery = useGetBlockedUsersInfiniteQuery();
  return (
    <FormField label="Privacy">
      <RowGroup>
        <ContactMatchingRow />
        <ActionRow
          icon={Ban}
          label="Blocked people"
          value={blockedQuery.data && formatBlockedCount(blockedQuery)}
          onPress={() => navigation.push('BlockedUsers')}
        />
      </RowGroup>
    </FormField>
  );
}
