import { formatRating, getRatingColor, MAX_RATING } from '../../lib/ratings';
import { Text } from '../ui/Text';
import { ProgressRing } from './ProgressRing';

/** Shows a rating or an average. Without a `rating` the ring is empty. */
export function RatingRing({ rating, size = 36, isAnimated }) {
  const text = rating ? formatRating(rating) : '–';
  const fontSize = Math.round(size * (text.length > 2 ? 0.33 : 0.4));
  return (
    <ProgressRing
      label={rating ? `Rated ${text} out of ${MAX_RATING}` : 'Not rated'}
      progress={(rating ?? 0) / MAX_RATING}
      size={size}
      strokeWidth={size / 13}
      color={getRatingColor(rating)}
      isAnimated={isAnimated}
    >
      <Text
        variant="cardTitle"
        color={rating ? 'textPrimary' : 'textSecondary'}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {text}
      </Text>
    </ProgressRing>
  );
}
