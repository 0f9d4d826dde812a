import { useGetSuggestedUsersQuery } from '../../api/users';
import { ExpandableSection } from '../../components/layout/ExpandableSection';
import { Section } from '../../components/layout/Section';
import { SectionFallback } from '../../components/states/QueryFallback';
import { Text } from '../../components/ui/Text';
import { FollowableUserRow } from '../../components/users/FollowableUserRow';
import { describeSuggestion } from '../../lib/users';

const TITLE = 'People you may know';

export function SuggestedUsers() {
  const query = useGetSuggestedUsersQuery();
  if (!query.data) {
    return <SectionFallback query={query} isRound />;
  }
  if (query.data.items.length === 0) {
    return (
      <Section title={TITLE}>
        <Text color="textSecondary">
          No suggestions yet. Search for a friend above, or share your profile
          to invite one. As you follow people, you'll see who they follow here.
        </Text>
      </Section>
    );
  }
  return (
    <ExpandableSection
      title={TITLE}
      rows={query.data.items}
      renderRow={user => (
        <FollowableUserRow user={user} subtitle={describeSuggestion(user)} />
      )}
    />
  );
}
