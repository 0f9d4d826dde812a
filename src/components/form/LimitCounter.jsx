import { formatNumber } from '../../lib/format';
import { Text } from '../ui/Text';

export function LimitCounter({ count, limit }) {
  return (
    <Text variant="caption" color={count > limit ? 'danger' : 'textSecondary'}>
      {formatNumber(count)} / {formatNumber(limit)}
    </Text>
  );
}
