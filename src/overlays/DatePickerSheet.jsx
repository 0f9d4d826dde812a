import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import DateTimePicker from 'react-native-ui-datepicker';
import { Icon } from '../components/ui/Icon';
import { Sheet } from '../components/ui/Sheet';
import { formatIsoDate } from '../lib/dates';
import { MIN_TOUCH_SIZE, radii } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { textStyles } from '../theme/typography';

const MONDAY = 1;
const MIN_YEAR = 1900;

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
    year_selector: control,
    year_selector_label: label,
    weekday_label: { ...textStyles.label, color: colors.textSecondary },
    day: cell,
    day_label: label,
    month: cell,
    month_label: label,
    year: cell,
    year_label: label,
    today: { borderColor: colors.accent, borderWidth: 1 },
    selected,
    selected_label: selectedLabel,
    selected_month: selected,
    selected_month_label: selectedLabel,
    selected_year: selected,
    selected_year_label: selectedLabel,
  };
}

/** Picks a YYYY-MM-DD date. A future date can be picked, so that the form can say why it is refused. */
export function DatePickerSheet({ isOpen, onClose, title, value, onChange }) {
  const { colors } = useTheme();

  function selectDate({ date }) {
    onChange(formatIsoDate(date));
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <DateTimePicker
        mode="single"
        date={value ?? undefined}
        onChange={selectDate}
        firstDayOfWeek={MONDAY}
        startYear={MIN_YEAR}
        styles={buildCalendarStyles(colors)}
        components={{
          IconPrev: <Icon icon={ChevronLeft} />,
          IconNext: <Icon icon={ChevronRight} />,
        }}
      />
    </Sheet>
  );
}
