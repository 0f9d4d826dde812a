import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { FormField } from '../../components/form/FormField';
import { Chip, ChipGroup } from '../../components/ui/Chip';
import { useSheets } from '../../hooks/useSheets';
import { formatDate, getToday, getYesterday } from '../../lib/dates';
import { DatePickerSheet } from '../../overlays/DatePickerSheet';

export function ListenDateField({ value, onChange, error }) {
  const { openSheet, getSheetProps } = useSheets();
  const presets = [
    { label: 'Today', date: getToday() },
    { label: 'Yesterday', date: getYesterday() },
  ];
  const isCustomDate =
    value !== null && presets.every(({ date }) => date !== value);

  return (
    <FormField label="Listened" error={error}>
      <ChipGroup>
        {presets.map(({ label, date }) => (
          <Chip
            key={label}
            label={label}
            isSelected={date === value}
            onPress={() => onChange(date)}
          />
        ))}
        <Chip
          icon={CalendarDays}
          label={isCustomDate ? formatDate(value) : 'Pick a date'}
          isSelected={isCustomDate}
          onPress={() => openSheet('calendar')}
        />
      </ChipGroup>
      <DatePickerSheet
        {...getSheetProps('calendar')}
        title="When did you listen?"
        value={value}
        onChange={onChange}
      />
    </FormField>
  );
}
