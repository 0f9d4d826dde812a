import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatDate, formatLongDate } from '../../lib/dates';
import { formatMonth, formatPlayNumber } from '../../lib/diary';
import { joinDetails } from '../../lib/format';
import { ITEM_KIND_LABELS } from '../../lib/items';
import { fonts } from '../../theme/typography';
import { ItemRow } from '../catalog/ItemRow';
import { ConcertRow } from '../concerts/ConcertRow';
import { RatingRing } from '../ratings/RatingRing';
import { SyncBadge } from '../sync/SyncBadge';
import { Text } from '../ui/Text';

const DAY_COLUMN_WIDTH = 34;

function MonthHeading({ month }) {
  return (
    <Text
      role="heading"
      variant="label"
      color="textSecondary"
      style={styles.month}
    >
      {formatMonth(month)}
    </Text>
  );
}

function DayLabel({ date }) {
  return (
    <View accessible aria-label={formatLongDate(date)}>
      <Text align="center" style={styles.dayNumber}>
        {formatDate(date, 'd')}
      </Text>
      <Text variant="label" color="textSecondary" align="center">
        {formatDate(date, 'EEE')}
      </Text>
    </View>
  );
}

function DiaryLog({ log, playNumber }) {
  const navigation = useNavigation();
  const { item, rating, review } = log;
  return (
    <ItemRow
      item={item}
      subtitle={joinDetails(
        item.artistName ?? ITEM_KIND_LABELS[item.kind],
        formatPlayNumber(playNumber),
      )}
      trailing={rating && <RatingRing rating={rating} />}
      onPress={() => navigation.push('LogDetail', { logId: log.id })}
    >
      {!!review && (
        <Text variant="review" numberOfLines={2} style={styles.review}>
          {review}
        </Text>
      )}
      <SyncBadge rowId={log.id} />
    </ItemRow>
  );
}

const DiaryRow = memo(function DatedPostRow({ entry, isFirstOfDay }) {
  const { fontScale } = useWindowDimensions();
  const { kind, date, post, playNumber } = entry;
  return (
    <View style={styles.row}>
      {date !== null && (
        <View style={{ width: DAY_COLUMN_WIDTH * fontScale }}>
          {isFirstOfDay && <DayLabel date={date} />}
        </View>
      )}
      <View style={styles.content}>
        {kind === 'concert' ? (
          <ConcertRow concert={post} dateLabel={null} />
        ) : (
          <DiaryLog log={post} playNumber={playNumber} />
        )}
      </View>
    </View>
  );
});

/** The props with which a ScreenList or PagedList shows the result of buildDiaryRows. */
export const diaryListProps = {
  getItemType: row => row.type,
  renderItem: ({ item: row }) =>
    row.type === 'month' ? (
      <MonthHeading month={row.month} />
    ) : (
      <DiaryRow entry={row.entry} isFirstOfDay={row.isFirstOfDay} />
    ),
};

const styles = StyleSheet.create({
  month: { paddingBottom: 4, paddingTop: 14 },
  row: { alignItems: 'center', flexDirection: 'row', gap: 10 },
  content: { flex: 1 },
  dayNumber: { fontFamily: fonts.medium, fontSize: 20, lineHeight: 24 },
  review: { fontSize: 13.5, lineHeight: 18 },
});
