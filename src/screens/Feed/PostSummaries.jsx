import { StyleSheet, View } from 'react-native';
import { ItemHeading } from '../../components/catalog/ItemHeading';
import { ConcertCard } from '../../components/concerts/ConcertCard';
import { CoverStack } from '../../components/lists/CoverStack';
import { OnRepeatTag } from '../../components/logs/OnRepeatTag';
import { RatingRing } from '../../components/ratings/RatingRing';
import { Text } from '../../components/ui/Text';
import { formatRelativeDate } from '../../lib/dates';
import { getEntryDisplay } from '../../lib/entryDisplay';
import { getExcerpt } from '../../lib/excerpts';
import { describeList } from '../../lib/lists';

function Excerpt({ text }) {
  return text ? <Text variant="review">{getExcerpt(text)}</Text> : null;
}

export function LogSummary({ post: log }) {
  return (
    <>
      <ItemHeading
        item={log.item}
        titleVariant="cardTitle"
        trailing={log.rating && <RatingRing rating={log.rating} size={46} />}
      >
        {log.onRepeat && <OnRepeatTag />}
      </ItemHeading>
      <Excerpt text={log.review} />
    </>
  );
}

export function ConcertSummary({ post: concert }) {
  return (
    <>
      <ConcertCard
        concert={concert}
        dateLabel={formatRelativeDate(concert.attendedOn)}
        notchColor="surface"
      />
      <Excerpt text={concert.notes} />
    </>
  );
}

export function ListSummary({ post: list }) {
  return (
    <>
      <View style={styles.listHeading}>
        <CoverStack list={list} size={60} />
        <View style={styles.listTitles}>
          <Text variant="cardTitle" numberOfLines={3}>
            {list.title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {describeList(list)}
          </Text>
        </View>
      </View>
      <View style={styles.entries}>
        {list.coverEntries.map(entry => (
          <View key={entry.position} style={styles.entry}>
            <Text variant="button" color="accent" style={styles.position}>
              {entry.position}
            </Text>
            <Text
              variant="rowTitle"
              numberOfLines={1}
              style={styles.entryTitle}
            >
              {getEntryDisplay(entry).title}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  listHeading: { alignItems: 'center', flexDirection: 'row', gap: 14 },
  listTitles: { flex: 1, gap: 2 },
  entries: { gap: 4 },
  entry: { flexDirection: 'row', gap: 8 },
  position: { minWidth: 18, textAlign: 'center' },
  entryTitle: { flex: 1 },
});
