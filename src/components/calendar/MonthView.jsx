import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { getFirstColumnIndex, listDates, shiftMonth } from '../../lib/calendar';
import { formatDate, getToday } from '../../lib/dates';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { OptionGrid } from './OptionGrid';

const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];

export function MonthView({
  month,
  value,
  onSelect,
  onMonthChange,
  onViewChange,
}) {
  const year = formatDate(month, 'yyyy');
  return (
    <>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          onPress={() => onMonthChange(shiftMonth(month, -1))}
        />
        <View style={styles.selectors}>
          <Chip
            label={formatDate(month, 'MMM')}
            trailingIcon={ChevronDown}
            onPress={() => onViewChange('months')}
          />
          <Chip
            label={year}
            aria-label={`Year ${year}`}
            trailingIcon={ChevronDown}
            onPress={() => onViewChange('years')}
          />
        </View>
        <IconButton
          icon={ChevronRight}
          label="Next month"
          onPress={() => onMonthChange(shiftMonth(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAYS.map(weekday => (
          <Text
            key={weekday}
            variant="label"
            color="textSecondary"
            align="center"
            style={styles.weekday}
          >
            {weekday}
          </Text>
        ))}
      </View>
      <OptionGrid
        values={listDates(month)}
        getLabel={date => formatDate(date, 'd')}
        getAccessibleLabel={date => formatDate(date, 'EEEE d MMMM yyyy')}
        columnCount={WEEKDAYS.length}
        firstColumnIndex={getFirstColumnIndex(month)}
        selectedValue={value}
        currentValue={getToday()}
        onSelect={onSelect}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', marginBottom: 10 },
  selectors: {
    columnGap: 8,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
  weekday: { flex: 1 },
});
