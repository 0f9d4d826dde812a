import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../lib/format';
import { formatRating } from '../../lib/ratings';
import { RatingRing } from '../ratings/RatingRing';
import { Card } from './Card';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VALUE_SIZE = 48;

function Stat({ label, valueText, onPress, children }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={`${label} ${valueText}`}
      onPress={onPress}
      style={styles.stat}
    >
      <Text variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
      <View style={styles.value}>{children}</View>
    </Container>
  );
}

export function RatingStat({ label, rating, onPress }) {
  return (
    <Stat
      label={label}
      valueText={rating ? formatRating(rating) : 'none'}
      onPress={onPress}
    >
      <RatingRing rating={rating} size={VALUE_SIZE} isAnimated />
    </Stat>
  );
}

export function CountStat({ label, count }) {
  return (
    <Stat label={label} valueText={count}>
      <Text variant="sectionTitle" style={styles.count}>
        {formatNumber(count)}
      </Text>
    </Stat>
  );
}

/** A row of RatingStat and CountStat children. */
export function StatCard({ children }) {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 4, paddingHorizontal: 10 },
  stat: {
    alignItems: 'center',
    flex: 1,
    gap: 6,
    justifyContent: 'space-between',
  },
  value: { justifyContent: 'center', minHeight: VALUE_SIZE },
  count: { fontSize: 30, lineHeight: 38 },
});
