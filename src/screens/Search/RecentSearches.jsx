import upperFirst from 'lodash/upperFirst';
import Clock from 'lucide-react-native/icons/clock';
import Search from 'lucide-react-native/icons/search';
import { useDispatch, useSelector } from 'react-redux';
import { Section } from '../../components/layout/Section';
import { EmptyState } from '../../components/states/EmptyState';
import { ActionRow } from '../../components/ui/ActionRow';
import {
  searchesCleared,
  selectRecentSearches,
} from '../../store/recentSearchesSlice';

export function RecentSearches({ onSelect }) {
  const dispatch = useDispatch();
  const searches = useSelector(selectRecentSearches);

  if (searches.length === 0) {
    return (
      <EmptyState
        icon={Search}
        title="What have you been playing?"
        message="Search by title, artist or both, like “joni blue”."
      />
    );
  }
  return (
    <Section
      title="Recent searches"
      link={{ label: 'Clear', onPress: () => dispatch(searchesCleared()) }}
    >
      {searches.map(search => (
        <ActionRow
          key={`${search.kind}:${search.query}`}
          icon={Clock}
          label={search.query}
          value={upperFirst(search.kind)}
          onPress={() => onSelect(search)}
        />
      ))}
    </Section>
  );
}
