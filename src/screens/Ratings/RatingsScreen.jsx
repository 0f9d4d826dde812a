import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { LoggableItemRow } from '../../components/catalog/LoggableItemRow';
import { EmptyHistory } from '../../components/history/EmptyHistory';
import { PageHeading } from '../../components/layout/PageHeading';
import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { EmptyState } from '../../components/states/EmptyState';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { Button } from '../../components/ui/Button';
import { formatCount } from '../../lib/format';
import { DEFAULT_VIEW, describeRatedItem } from '../../lib/ratedItems';
import { selectRatedItems } from '../../store/history';
import { ViewControls } from './ViewControls';

function NoRatings() {
  return (
    <EmptyHistory
      icon={Star}
      title="No ratings yet"
      message="Rate an album, a song or an artist and it shows up here, ready to sort and rank."
    />
  );
}

function NoMatches({ onClear }) {
  return (
    <EmptyState
      icon={Star}
      title="No ratings match"
      message="Try another kind or rating."
    >
      <Button variant="outline" label="Show all ratings" onPress={onClear} />
    </EmptyState>
  );
}

export function RatingsScreen({ navigation }) {
  const [view, setView] = useState(DEFAULT_VIEW);
  const summaries = useSelector(state => selectRatedItems(state, view));
  const hasRatings = summaries.length > 0 || view !== DEFAULT_VIEW;

  return (
    <Screen
      actions={
        summaries.length > 0 && (
          <Button
            variant="text"
            isCompact
            icon={ListOrdered}
            label="Make a list"
            onPress={() => navigation.push('ListFromRatings', { view })}
          />
        )
      }
    >
      <ScreenList
        data={summaries}
        keyExtractor={summary => summary.item.id}
        renderItem={({ item: summary }) => (
          <LoggableItemRow
            item={summary.item}
            subtitle={describeRatedItem(summary, view.sortOrder)}
          />
        )}
        header={
          <>
            <PageHeading
              overline={
                hasRatings &&
                formatCount(summaries.length, view.kind ?? 'rating')
              }
              title="Ratings"
            />
            <OfflineNotice />
            {hasRatings && <ViewControls view={view} onChange={setView} />}
          </>
        }
        empty={
          hasRatings ? (
            <NoMatches onClear={() => setView(DEFAULT_VIEW)} />
          ) : (
            <NoRatings />
          )
        }
      />
    </Screen>
  );
}
