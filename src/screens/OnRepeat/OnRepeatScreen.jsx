import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useSelector } from 'react-redux';
import { ItemRow } from '../../components/catalog/ItemRow';
import { EmptyHistory } from '../../components/history/EmptyHistory';
import { TopItemsSection } from '../../components/history/TopItemsSection';
import { PageHeading } from '../../components/layout/PageHeading';
import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { Section } from '../../components/layout/Section';
import { RatingRing } from '../../components/ratings/RatingRing';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { IconButton } from '../../components/ui/IconButton';
import { useOpenItem } from '../../hooks/useOpenItem';
import { useToday } from '../../hooks/useToday';
import { getItemPalette } from '../../lib/coverDesign';
import { formatCount, joinDetails } from '../../lib/format';
import { RECENT_DAY_COUNT } from '../../lib/itemRanking';
import { selectRecentTopItems } from '../../store/history';
import { selectItemSummaries, selectOnRepeatItems } from '../../store/logs';

function OnRepeatRow({ summary, onLog }) {
  const openItem = useOpenItem();
  const { item, playCount, rating } = summary;
  return (
    <ItemRow
      item={item}
      subtitle={joinDetails(item.artistName, formatCount(playCount, 'log'))}
      trailing={rating && <RatingRing rating={rating} />}
      onPress={() => openItem(item)}
      action={
        <IconButton
          icon={CirclePlus}
          label={`Log ${item.title} again`}
          color="accent"
          onPress={onLog}
        />
      }
    />
  );
}

export function OnRepeatScreen({ navigation }) {
  const today = useToday();
  const items = useSelector(selectOnRepeatItems);
  const summaries = useSelector(selectItemSummaries);
  const recentTopItems = useSelector(state =>
    selectRecentTopItems(state, today),
  );
  const featuredItem = recentTopItems[0]?.item ?? items[0];

  return (
    <Screen
      isTintSubtle
      tintColor={featuredItem && getItemPalette(featuredItem).background}
    >
      <ScreenList
        data={items}
        renderItem={({ item }) => (
          <OnRepeatRow
            summary={summaries.get(item.id)}
            onLog={() => navigation.push('LogEditor', { item })}
          />
        )}
        header={
          <>
            <PageHeading title="On repeat" />
            <OfflineNotice />
            <TopItemsSection
              title="Most logged"
              subtitle={`Last ${RECENT_DAY_COUNT} days`}
              summaries={recentTopItems}
            />
            {items.length > 0 && (
              <Section title="In rotation" subtitle="Marked on repeat" />
            )}
          </>
        }
        empty={
          <EmptyHistory
            icon={Repeat}
            title="Nothing on repeat"
            message="Can't stop playing something? Turn on “On repeat” when you log it."
          />
        }
      />
    </Screen>
  );
}
