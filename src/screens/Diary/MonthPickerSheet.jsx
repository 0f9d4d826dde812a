import chunk from 'lodash/chunk';
import uniq from 'lodash/uniq';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionRow } from '../../components/ui/ActionRow';
import { Card } from '../../components/ui/Card';
import { Chip, ChipGroup } from '../../components/ui/Chip';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { MONTHS } from '../../lib/calendar';
import { getDateYear } from '../../lib/dates';
import { formatEntryCount, formatMonth, UNDATED_MONTH } from '../../lib/diary';
import { formatNumber } from '../../lib/format';
import { radii } from '../../theme/metrics';

const COLUMN_COUNT = 4;

function MonthCell({ month, label, entryCount = 0, onSelect }) {
  const isEmpty = entryCount === 0;
  return (
    <Card
      aria-label={`${formatMonth(month)}, ${formatEntryCount(entryCount)}`}
      background={isEmpty ? 'surface' : 'accentSurface'}
      disabled={isEmpty}
      onPress={() => onSelect(month)}
      style={styles.cell}
    >
      <Text variant="button" color={isEmpty ? 'textSecondary' : 'textPrimary'}>
        {label}
      </Text>
      <Text variant="caption" color="textSecondary">
        {isEmpty ? '–' : formatNumber(entryCount)}
      </Text>
    </Card>
  );
}

function MonthGrid({ year, entryCounts, onSelect }) {
  return (
    <View style={styles.grid}>
      {chunk(MONTHS, COLUMN_COUNT).map((months, rowIndex) => (
        <View key={rowIndex} style={styles.gridRow}>
          {months.map(({ digits, shortName }) => (
            <MonthCell
              key={digits}
              month={`${year}-${digits}`}
              label={shortName}
              entryCount={entryCounts.get(`${year}-${digits}`)}
              onSelect={onSelect}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

function MonthPicker({ rows, visibleMonth, onSelect }) {
  const entryCounts = new Map(
    rows
      .filter(row => row.type === 'month')
      .map(row => [row.month, row.entryCount]),
  );
  const years = uniq(
    [...entryCounts.keys()]
      .filter(month => month !== UNDATED_MONTH)
      .map(getDateYear),
  );
  const [selectedYear, setSelectedYear] = useState(
    years.find(year => visibleMonth?.startsWith(year)) ?? years[0],
  );

  return (
    <>
      <ChipGroup>
        {years.map(year => (
          <Chip
            key={year}
            label={year}
            isSelected={year === selectedYear}
            onPress={() => setSelectedYear(year)}
          />
        ))}
      </ChipGroup>
      {years.length > 0 && (
        <MonthGrid
          year={selectedYear}
          entryCounts={entryCounts}
          onSelect={onSelect}
        />
      )}
      {entryCounts.has(UNDATED_MONTH) && (
        <ActionRow
          icon={CalendarOff}
          label={formatMonth(UNDATED_MONTH)}
          value={formatEntryCount(entryCounts.get(UNDATED_MONTH))}
          onPress={() => onSelect(UNDATED_MONTH)}
        />
      )}
    </>
  );
}

/** Offers the months of `rows`, the result of buildDiaryRows. */
export function MonthPickerSheet({
  isOpen,
  onClose,
  onSelect,
  ...pickerProps
}) {
  function selectMonth(month) {
    onClose();
    onSelect(month);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Jump to a month">
      <MonthPicker {...pickerProps} onSelect={selectMonth} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 8 },
  gridRow: { flexDirection: 'row', gap: 8 },
  cell: {
    alignItems: 'center',
    borderRadius: radii.input,
    flex: 1,
    paddingHorizontal: 0,
    paddingVertical: 9,
  },
});
