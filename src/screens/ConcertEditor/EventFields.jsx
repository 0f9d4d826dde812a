import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Tent from 'lucide-react-native/icons/tent';
import { useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { ErrorText } from '../../components/form/ErrorText';
import { TextInput } from '../../components/form/TextInput';
import { ActionRow } from '../../components/ui/ActionRow';
import { Icon } from '../../components/ui/Icon';
import { RowGroup } from '../../components/ui/RowGroup';
import { Text } from '../../components/ui/Text';
import { useSheets } from '../../hooks/useSheets';
import { formatLongDate } from '../../lib/dates';
import { DatePickerSheet } from '../../overlays/DatePickerSheet';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { textStyles } from '../../theme/typography';

const ICON_COLUMN_WIDTH = 32;

function FieldRow({ error, children }) {
  return (
    <View>
      {children}
      {!!error && (
        <View style={styles.error}>
          <ErrorText message={error} />
        </View>
      )}
    </View>
  );
}

function PickerRow({ value, placeholder, error, ...rowProps }) {
  return (
    <FieldRow error={error}>
      <ActionRow
        label={value ?? placeholder}
        color={value ? 'textPrimary' : 'accent'}
        {...rowProps}
      />
    </FieldRow>
  );
}

function EventNameRow({ value, onChange, error, placeholder }) {
  const inputRef = useRef(null);
  return (
    <FieldRow error={error}>
      <Pressable
        accessible={false}
        onPress={() => inputRef.current.focus()}
        style={styles.inputRow}
      >
        <Icon icon={Tent} />
        <View style={styles.inputColumn}>
          <View style={styles.inputLine}>
            <TextInput
              ref={inputRef}
              aria-label="Event name"
              autoCapitalize="words"
              enterKeyHint="done"
              placeholder={placeholder}
              value={value}
              onChangeText={onChange}
              style={styles.input}
            />
          </View>
          <Text aria-hidden variant="caption" color="textSecondary">
            Event name
          </Text>
        </View>
      </Pressable>
    </FieldRow>
  );
}

/** The headliner, event name, venue and date fields. `onOpenPicker` receives the name of a field. */
export function EventFields({ form, onOpenPicker }) {
  const { openSheet, getSheetProps } = useSheets();
  const { type, headliner, venue, attendedOn } = form.values;
  return (
    <>
      <RowGroup>
        <PickerRow
          icon={MicVocal}
          value={headliner?.name}
          placeholder="Who did you see?"
          description="Headliner"
          error={form.errors.headliner}
          onPress={() => onOpenPicker('headliner')}
        />
        <EventNameRow
          placeholder={
            type === 'festival' ? 'Which festival?' : 'Which tour? (optional)'
          }
          {...form.getFieldProps('eventName')}
        />
        <PickerRow
          icon={MapPin}
          value={venue?.name}
          placeholder="Where was it?"
          description={venue?.city ?? 'Venue'}
          error={form.errors.venue}
          onPress={() => onOpenPicker('venue')}
        />
        <PickerRow
          icon={CalendarDays}
          aria-label={`Date: ${formatLongDate(attendedOn)}`}
          value={formatLongDate(attendedOn)}
          error={form.errors.attendedOn}
          onPress={() => openSheet('calendar')}
        />
      </RowGroup>
      <DatePickerSheet
        {...getSheetProps('calendar')}
        title="When was the show?"
        {...form.getFieldProps('attendedOn')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  error: { marginTop: -4, paddingBottom: 8, paddingLeft: ICON_COLUMN_WIDTH },
  inputRow: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 12,
    paddingVertical: 8,
  },
  inputColumn: { flex: 1 },
  inputLine: { flexDirection: 'row' },
  input: {
    fontFamily: textStyles.rowTitle.fontFamily,
    fontSize: textStyles.rowTitle.fontSize,
    // The touch target extends beyond the line of text.
    marginVertical: -12,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: 12,
  },
});
