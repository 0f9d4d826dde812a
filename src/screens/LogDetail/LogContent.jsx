import { StyleSheet, View } from 'react-native';
import { ItemHeading } from '../../components/catalog/ItemHeading';
import { OnRepeatTag } from '../../components/logs/OnRepeatTag';
import { VisibilityTag } from '../../components/posts/VisibilityTag';
import { RatingRing } from '../../components/ratings/RatingRing';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { Card } from '../../components/ui/Card';
import { TagGroup } from '../../components/ui/Tag';
import { Text } from '../../components/ui/Text';
import { useOpenItem } from '../../hooks/useOpenItem';
import { formatLongDate } from '../../lib/dates';

export function LogContent({ log, isOwn }) {
  const openItem = useOpenItem();
  return (
    <>
      <Card onPress={() => openItem(log.item)}>
        <ItemHeading
          item={log.item}
          coverSize={72}
          titleVariant="cardTitle"
          trailing={
            log.rating && (
              <RatingRing rating={log.rating} size={52} isAnimated />
            )
          }
        />
      </Card>
      {!!log.review && (
        <Text variant="reviewLarge" selectable>
          {log.review}
        </Text>
      )}
      <View style={styles.details}>
        <Text variant="label" color="textSecondary">
          {log.listenedOn
            ? `Listened ${formatLongDate(log.listenedOn)}`
            : 'Imported without a date'}
        </Text>
        <TagGroup>
          {log.onRepeat && <OnRepeatTag />}
          {isOwn && <VisibilityTag visibility={log.visibility} />}
          <SyncBadge rowId={log.id} />
        </TagGroup>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: 8 },
});
