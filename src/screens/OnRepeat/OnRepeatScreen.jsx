import Repeat from 'lucide-react-native/icons/repeat';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { EmptyHistory } from '../../components/history/EmptyHistory';
import { ItemSummaryRow } from '../../components/history/ItemSummaryRow';
import { TopItemsSection } from '../../components/history/TopItemsSection';
import { PageHeading } from '../../components/layout/PageHeading';
import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { Section } from '../../components/layout/Section';
import { LogItemButton } from '../../components/logs/LogItemButton';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { IconButton } from '../../components/ui/IconButton';
import { useClearOnRepeat } from '../../hooks/useClearOnRepeat';
import { useToday } from '../../hooks/useToday';
import { getItemPalette } from '../../lib/coverDesign';
import { RECENT_DAY_COUNT } from '../../lib/itemRanking';
import { selectRecentTopItems } from '../../store/history';
import { selectItemSummaries, selectOnRepeatItems } from '../../store/logs';
import { SECTION_GAP } from '../../theme/metrics';
import { useIsWindowNarrow } from '../../theme/useIsWindowNarrow';

/** In a narrow window, it omits the rating to give the title more width. */
function OnRepeatRow({ summary }) {
  const { item } = summary;
  const clearOnRepeat = useClearOnRepeat();
  const isNarrow = useIsWindowNarrow();
  return (
    <ItemSummaryRow
      summary={summary}
      {...(isNarrow && { trailing: null })}
      action={
        <View style={styles.actions}>
          <LogItemButton
            item={item}
            label={`Log ${item.title} again`}
            color="accent"
          />
          <IconButton
            icon={X}
            label={`Take ${item.title} off repeat`}
            color="textSecondary"
            onPress={() => clearOnRepeat(item)}
          />
        </View>
      }
    />
  );
}

export function OnRepeatScreen() {
  const today = useToday();
  const items = useSelector(selectOnRepeatItems);
  const summaries = useSelector(selectItemSummaries);
  const recentTopItems = useSelector(state =>
    selectRecentTopItems(state, today),
  );
  const featuredItem = items[0] ?? recentTopItems[0]?.item;

  return (
    <Screen
      isTintSubtle
      tintColor={featuredItem && getItemPalette(featuredItem).background}
    >
      <ScreenList
        data={items}
        renderItem={({ item }) => (
          <OnRepeatRow summary={summaries.get(item.id)} />
        )}
        header={
          <>
            <PageHeading title="On repeat" />
            <OfflineNotice />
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
        footer={
          recentTopItems.length > 0 ? (
            <View style={styles.footer}>
              <TopItemsSection
                title="Most logged"
                subtitle={`Last ${RECENT_DAY_COUNT} days`}
                summaries={recentTopItems}
              />
            </View>
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginLeft: -6, marginRight: -12 },
  footer: { marginTop: SECTION_GAP },
});
