import AtSign from 'lucide-react-native/icons/at-sign';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '../../components/form/SearchField';
import { PageHeading } from '../../components/layout/PageHeading';
import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { Section } from '../../components/layout/Section';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { FollowableUserRow } from '../../components/users/FollowableUserRow';
import { formatCount } from '../../lib/format';
import { SECTION_GAP } from '../../theme/metrics';
import { ContactSyncCard } from './ContactSyncCard';
import { DiscoveryRows } from './DiscoveryRows';
import { SuggestedUsers } from './SuggestedUsers';
import { useContactSync } from './useContactSync';
import { UserSearchResults } from './UserSearchResults';

export function FindFriendsScreen() {
  const [query, setQuery] = useState('');
  const { status, matches, syncContacts } = useContactSync();
  const isSearching = query.trim() !== '';

  return (
    <Screen>
      <ScreenList
        data={matches}
        renderItem={({ item }) => <FollowableUserRow user={item} />}
        header={
          <>
            <PageHeading title="Find Friends" />
            <SearchField
              icon={AtSign}
              label="Search by handle or name"
              value={query}
              onChange={setQuery}
            />
            {isSearching ? (
              <UserSearchResults query={query} />
            ) : (
              <OfflineNotice message="You're offline. Connect to find people." />
            )}
            <ContactSyncCard status={status} onSync={syncContacts} />
            {matches.length > 0 && (
              <Section
                title="Your contacts"
                subtitle={`${formatCount(matches.length, 'person', 'people')} on Earmark`}
                link={
                  status === 'matched' && {
                    label: 'Sync again',
                    onPress: syncContacts,
                  }
                }
              />
            )}
          </>
        }
        footer={
          <View style={styles.footer}>
            <DiscoveryRows />
            {!isSearching && <SuggestedUsers />}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SECTION_GAP, paddingTop: 6 },
});
