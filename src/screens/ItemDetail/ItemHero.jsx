import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { CoverArt } from '../../components/catalog/CoverArt';
import { PageHeading } from '../../components/layout/PageHeading';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton';
import { Text } from '../../components/ui/Text';
import { TextLink } from '../../components/ui/TextLink';
import { joinDetails } from '../../lib/format';
import { ITEM_KIND_LABELS } from '../../lib/items';
import { BUTTON_HEIGHT, radii } from '../../theme/metrics';

const COVER_SIZE = 188;

function ArtistCredit({ item }) {
  const navigation = useNavigation();
  if (item.artistId && item.artistName) {
    return (
      <TextLink
        role="link"
        variant="cardTitle"
        align="center"
        label={item.artistName}
        onPress={() => navigation.push('ItemDetail', { itemId: item.artistId })}
      />
    );
  }
  const credit = item.artistName ?? item.disambiguation;
  return (
    credit && (
      <Text variant="rowTitle" color="textSecondary" align="center">
        {credit}
      </Text>
    )
  );
}

export function ItemHero({ item }) {
  return (
    <View style={styles.hero}>
      <CoverArt item={item} size={COVER_SIZE} hasShadow style={styles.cover} />
      <PageHeading
        align="center"
        overline={joinDetails(ITEM_KIND_LABELS[item.kind], item.year)}
        title={item.title}
      />
      <ArtistCredit item={item} />
    </View>
  );
}

export function ItemHeroSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock
        width={COVER_SIZE}
        height={COVER_SIZE}
        borderRadius={radii.coverLarge}
      />
      <SkeletonBlock width="60%" height={32} />
      <SkeletonBlock width="36%" height={16} />
      <SkeletonBlock
        width="100%"
        height={BUTTON_HEIGHT}
        borderRadius={radii.round}
      />
      <SkeletonBlock width="100%" height={100} borderRadius={radii.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: 2 },
  cover: { marginBottom: 16 },
  skeleton: { alignItems: 'center', gap: 16 },
});
