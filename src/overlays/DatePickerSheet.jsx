import { StyleSheet, View } from 'react-native';
import { Calendar } from '../components/calendar/Calendar';
import { Sheet } from '../components/ui/Sheet';

/** Picks a YYYY-MM-DD date. A future date can be picked, so that the form can say why it is refused. */
export function DatePickerSheet({ isOpen, onClose, title, value, onChange }) {
  function selectDate(date) {
    onChange(date);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <View style={styles.calendar}>
        <Calendar value={value} onSelect={selectDate} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Fits six weeks, so that the month buttons do not move between months.
  calendar: { minHeight: 344 },
});
