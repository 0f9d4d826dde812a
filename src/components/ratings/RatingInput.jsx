import range from 'lodash/range';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { getRatingAtOffset, MAX_RATING, MIN_RATING } from '../../lib/ratings';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme/ThemeProvider';
import { FormField } from '../form/FormField';
import { Text } from '../ui/Text';
import { TextLink } from '../ui/TextLink';

const RATINGS = range(MIN_RATING, MAX_RATING + 1);
const PAN_THRESHOLD = 8;

function RatingCell({ label, rating, selectedRating, onPress }) {
  const { colors } = useTheme();
  const isSelected = rating === selectedRating;
  const isFilled = rating < selectedRating;
  const unselectedColor = isFilled ? 'textPrimary' : 'textSecondary';
  return (
    <Pressable
      role="radio"
      aria-label={`${label} ${rating} of ${MAX_RATING}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.cell,
        { backgroundColor: isFilled ? colors.accentFill : colors.fill },
        isSelected && [styles.selectedCell, { backgroundColor: colors.accent }],
      ]}
    >
      <Text
        variant={isSelected ? 'cardTitle' : 'button'}
        color={isSelected ? 'onAccent' : unselectedColor}
        adjustsFontSizeToFit
        numberOfLines={1}
      >
        {rating}
      </Text>
    </Pressable>
  );
}

/** Ten cells that take a tap or a horizontal slide. `value` is null when there is no rating. */
export function RatingInput({
  label,
  value,
  onChange,
  error,
  isClearable = false,
}) {
  const { haptics } = useServices();
  const [rowWidth, setRowWidth] = useState(0);

  function selectRating(rating) {
    if (rating !== value) {
      haptics.playSelection();
      onChange(rating);
    }
  }

  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
    .failOffsetY([-PAN_THRESHOLD, PAN_THRESHOLD])
    .onUpdate(event => selectRating(getRatingAtOffset(event.x, rowWidth)));

  const clearLink = isClearable && value !== null && (
    <TextLink label="Clear" onPress={() => onChange(null)} />
  );

  return (
    <FormField label={label} error={error} accessory={clearLink}>
      <GestureDetector gesture={panGesture}>
        <View
          role="radiogroup"
          aria-label={label}
          onLayout={event => setRowWidth(event.nativeEvent.layout.width)}
          style={styles.row}
        >
          {RATINGS.map(rating => (
            <RatingCell
              key={rating}
              label={label}
              rating={rating}
              selectedRating={value}
              onPress={() => selectRating(rating)}
            />
          ))}
        </View>
      </GestureDetector>
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end', flexDirection: 'row', gap: 3, height: 56 },
  cell: {
    alignItems: 'center',
    borderRadius: 9,
    flex: 1,
    height: 48,
    justifyContent: 'center',
  },
  selectedCell: { height: 56 },
});
