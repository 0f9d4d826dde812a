import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { formatRelativeDate } from '../../lib/dates';
import { AuthorLine } from '../posts/AuthorLine';
import { AuthoredRow } from '../posts/AuthoredRow';
import { RatingRing } from '../ratings/RatingRing';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** `log` is a Review: a log with its `user`. */
export function ReviewRow({ log }) {
  const navigation = useNavigation();
  return (
    <AuthoredRow user={log.user}>
      <Touchable
        onPress={() => navigation.push('LogDetail', { logId: log.id })}
        style={styles.content}
      >
        <View style={styles.text}>
          <AuthorLine
            user={log.user}
            suffix={`· ${formatRelativeDate(log.listenedOn)}`}
          />
          {log.review ? (
            <Text variant="review" numberOfLines={4}>
              {log.review}
            </Text>
          ) : (
            <Text variant="caption" color="textSecondary">
              Rated it, no review
            </Text>
          )}
        </View>
        {log.rating && <RatingRing rating={log.rating} />}
      </Touchable>
    </AuthoredRow>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', gap: 12, paddingVertical: 4 },
  text: { flex: 1, gap: 2 },
});
