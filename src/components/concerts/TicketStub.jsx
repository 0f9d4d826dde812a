import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { MAX_RATING } from '../../lib/ratings';
import { useTheme } from '../../theme/ThemeProvider';
import { fonts } from '../../theme/typography';
import { Text } from '../ui/Text';

const NOTCH_SIZE = 16;

function Perforation({ color, notchColor }) {
  const { colors } = useTheme();
  const notchStyle = [
    styles.notch,
    { backgroundColor: colors[notchColor], borderColor: colors.border },
  ];
  return (
    <View style={styles.perforation}>
      <Svg width={NOTCH_SIZE} height="100%">
        <Line
          x1="50%"
          x2="50%"
          y1="0"
          y2="100%"
          stroke={color}
          strokeDasharray="5 4"
          strokeOpacity={0.45}
          strokeWidth={1.5}
        />
      </Svg>
      <View style={[notchStyle, styles.topNotch]} />
      <View style={[notchStyle, styles.bottomNotch]} />
    </View>
  );
}

/** The perforated end of a ConcertCard. `rating` is null for an imported concert without one. */
export function TicketStub({ rating, color, notchColor }) {
  return (
    <View
      accessible
      role="img"
      aria-label={
        rating ? `Show rated ${rating} out of ${MAX_RATING}` : 'Not rated'
      }
      style={styles.stub}
    >
      <Perforation color={color} notchColor={notchColor} />
      <Text style={[styles.rating, { color }]}>{rating ?? '–'}</Text>
      <Text variant="label" style={{ color }}>
        Show
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stub: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 76,
    padding: 12,
  },
  rating: { fontFamily: fonts.semiBold, fontSize: 30, lineHeight: 35 },
  perforation: {
    bottom: 0,
    left: -NOTCH_SIZE / 2,
    position: 'absolute',
    top: 0,
  },
  notch: {
    borderRadius: NOTCH_SIZE / 2,
    borderWidth: 1,
    height: NOTCH_SIZE,
    position: 'absolute',
    width: NOTCH_SIZE,
  },
  topNotch: { top: -NOTCH_SIZE / 2 },
  bottomNotch: { bottom: -NOTCH_SIZE / 2 },
});
