import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/ui/Text';
import { getMarkerOffsets } from '../../lib/ratingGap';
import { radii } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

const MARKER_SIZE = 24;
const TRACK_WIDTH_RATIO = 0.34;
const VIEWER_COLOR = 'accent';
const OTHER_COLOR = 'textPrimary';

function Marker({ rating, color, left }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.marker, { backgroundColor: colors[color], left }]}>
      <Text variant="tag" color="onAccent" allowFontScaling={false}>
        {rating}
      </Text>
    </View>
  );
}

/** Draws the two ratings of `pair` on a scale from 1 to 10. */
export function RatingGap({ pair }) {
  const { colors } = useTheme();
  const width = useWindowDimensions().width * TRACK_WIDTH_RATIO;
  const { viewerOffset, otherOffset } = getMarkerOffsets(
    pair,
    width,
    MARKER_SIZE,
  );
  const gapStyle = {
    backgroundColor: colors.textSecondary,
    marginLeft: Math.min(viewerOffset, otherOffset) + MARKER_SIZE / 2,
    width: Math.abs(viewerOffset - otherOffset),
  };
  return (
    <View style={[styles.scale, { width }]}>
      <View style={{ backgroundColor: colors.border }}>
        <View style={[styles.gap, gapStyle]} />
      </View>
      <Marker
        rating={pair.otherRating}
        color={OTHER_COLOR}
        left={otherOffset}
      />
      <Marker
        rating={pair.viewerRating}
        color={VIEWER_COLOR}
        left={viewerOffset}
      />
    </View>
  );
}

function LegendKey({ name, color }) {
  const { colors } = useTheme();
  return (
    <View style={styles.legendKey}>
      <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      <Text
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        style={styles.name}
      >
        {name}
      </Text>
    </View>
  );
}

export function RatingGapLegend({ user }) {
  return (
    <View aria-hidden style={styles.legend}>
      <LegendKey name="You" color={VIEWER_COLOR} />
      <LegendKey name={user.displayName} color={OTHER_COLOR} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { height: MARKER_SIZE, justifyContent: 'center' },
  gap: { height: 2 },
  marker: {
    alignItems: 'center',
    borderRadius: radii.round,
    height: MARKER_SIZE,
    justifyContent: 'center',
    position: 'absolute',
    width: MARKER_SIZE,
  },
  legend: { flexDirection: 'row', gap: 12 },
  legendKey: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  dot: { borderRadius: radii.round, height: 7, width: 7 },
  name: { maxWidth: 140 },
});
