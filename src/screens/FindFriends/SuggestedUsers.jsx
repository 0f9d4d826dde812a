import { useGetSuggestedUsersQuery } from '../../api/users';
import { ExpandableSection } from '../../components/layout/ExpandableSection';
import { SectionFallback } from '../../components/states/QueryFallback';
import { FollowableUserRow } from '../../components/users/FollowableUserRow';
import { describeSuggestion } from '../../lib/users';

export function SuggestedUsers() {
  const query = useGetSuggestedUsersQuery();
  if (!query.data) {
    return <SectionFallback query={query} isRound />;
  }
  return (
    <ExpandableSection
      title="People you may know"
      rows={query.data.items}
      renderRow={user => (
        <FollowableUserRow user={user} subtitle={describeSuggestion(user)} />
      )}
    />
  );
}
