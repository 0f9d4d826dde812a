import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { selectIsOnline } from '../../store/connectivitySlice';

/** One row, so that Retry fits below the hero on a small phone. Offline, the screen's notice replaces it. */
export function DetailLoadError({ onRetry }) {
  const isOnline = useSelector(selectIsOnline);
  if (!isOnline) {
    return null;
  }
  return (
    <Card background="accentSurface" style={styles.card}>
      <Icon icon={TriangleAlert} size={16} />
      <Text role="alert" variant="caption" style={styles.message}>
        Some details didn't load.
      </Text>
      <Button
        isCompact
        variant="outline"
        label="Retry"
        onPress={() => onRetry()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
  message: { flex: 1 },
});
