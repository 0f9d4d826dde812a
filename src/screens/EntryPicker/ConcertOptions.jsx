import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { ScreenList } from '../../components/layout/ScreenList';
import { LIST_KIND_ICONS } from '../../components/lists/listKindIcons';
import { EmptyState } from '../../components/states/EmptyState';
import { Button } from '../../components/ui/Button';
import { describeConcert, getConcertTitle } from '../../lib/concerts';
import { createTextMatcher, normalizeText } from '../../lib/text';
import { selectConcerts } from '../../store/concerts';
import { EntryOption } from './EntryOption';

function filterConcerts(concerts, query) {
  const matchesQuery = createTextMatcher(query);
  return concerts.filter(concert =>
    matchesQuery(
      normalizeText(
        `${getConcertTitle(concert)} ${describeConcert(concert)} ${concert.attendedOn}`,
      ),
    ),
  );
}

export function ConcertOptions({ list, query }) {
  const navigation = useNavigation();
  const concerts = useSelector(selectConcerts);
  return (
    <ScreenList
      data={filterConcerts(concerts, query)}
      renderItem={({ item: concert }) => (
        <EntryOption list={list} content={{ concert }} />
      )}
      empty={
        <EmptyState
          icon={LIST_KIND_ICONS.concert}
          title={
            concerts.length > 0 ? 'None of your shows match' : 'No shows yet'
          }
          message="This list ranks the shows that you've logged."
        >
          <Button
            variant="outline"
            label="Log a show"
            onPress={() => navigation.push('ConcertEditor')}
          />
        </EmptyState>
      }
    />
  );
}
