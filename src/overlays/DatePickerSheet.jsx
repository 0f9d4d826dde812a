import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useCallback, useEffect, useRef, useState } from 'react';
import DateTimePicker from 'react-native-ui-datepicker';
import { YearGrid } from '../components/form/YearGrid';
import { Icon } from '../components/ui/Icon';
import { Sheet } from '../components/ui/Sheet';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import {
  formatIsoDate,
  getDateYear,
  getToday,
  replaceYear,
} from '../lib/dates';
import { MIN_TOUCH_SIZE, radii } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { textStyles } from '../theme/typography';

const MONDAY = 1;

function buildCalendarStyles(colors) {
  const label = { ...textStyles.rowTitle, color: colors.textPrimary };
  const cell = { borderRadius: radii.input };
  const selected = { backgroundColor: colors.accent };
  const selectedLabel = { color: colors.onAccent };
  const control = {
    backgroundColor: colors.fill,
    borderRadius: radii.round,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
  };
  return {
    header: { marginBottom: 10 },
    button_prev: control,
    button_next: control,
    month_selector: control,
    month_selector_label: label,
    weekday_label: { ...textStyles.label, color: colors.textSecondary },
    day: cell,
    day_label: label,
    month: cell,
    month_label: label,
    today: { borderColor: colors.accent, borderWidth: 1 },
    selected,
    selected_label: selectedLabel,
    selected_month: selected,
    selected_month_label: selectedLabel,
  };
}

/** Picking a year opens its months, so any date takes at most four taps. */
function Calendar({ initialDate, onSelect }) {
  const { colors } = useTheme();
  const [{ view, date }, setPosition] = useState({
    view: 'day',
    date: initialDate,
  });
  const calendarStyles = buildCalendarStyles(colors);

  // DateTimePicker returns to the month of `date` whenever its `onChange` prop changes.
  const onSelectRef = useRef(onSelect);
  useEffect(() => {
    onSelectRef.current = onSelect;
  });
  const handleChange = useCallback(
    selection => onSelectRef.current(formatIsoDate(selection.date)),
    [],
  );

  function renderYearButton({ year }) {
    return (
      <Touchable
        aria-label={`Year ${year}`}
        onPress={() => setPosition({ view: 'year', date })}
        style={calendarStyles.month_selector}
      >
        <Text variant="rowTitle">{year}</Text>
      </Touchable>
    );
  }

  if (view === 'year') {
    return (
      <YearGrid
        value={getDateYear(date)}
        onChange={year =>
          setPosition({ view: 'month', date: replaceYear(date, year) })
        }
      />
    );
  }
  return (
    <DateTimePicker
      mode="single"
      date={date}
      initialView={view}
      onChange={handleChange}
      firstDayOfWeek={MONDAY}
      styles={calendarStyles}
      components={{
        IconPrev: <Icon icon={ChevronLeft} />,
        IconNext: <Icon icon={ChevronRight} />,
        YearSelector: renderYearButton,
      }}
    />
  );
}

/** Picks a YYYY-MM-DD date. A future date can be picked, so that the form can say why it is refused. */
export function DatePickerSheet({ isOpen, onClose, title, value, onChange }) {
  function selectDate(date) {
    onChange(date);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <Calendar initialDate={value ?? getToday()} onSelect={selectDate} />
    </Sheet>
  );
}
