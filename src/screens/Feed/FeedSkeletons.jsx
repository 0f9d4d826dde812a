import times from 'lodash/times';
import { StyleSheet, View } from 'react-native';
import { CoverRail, useTileSize } from '../../components/catalog/CoverRail';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton';
import { Card } from '../../components/ui/Card';
import { radii } from '../../theme/metrics';

const TILE_COUNT = 4;
const CARD_COUNT = 3;

export function TrendingSkeleton() {
  const tileSize = useTileSize();
  return (
    <Skeleton style={styles.trending}>
      <SkeletonBlock width="66%" height={24} />
      <SkeletonBlock width={80} height={12} />
      <CoverRail>
        {times(TILE_COUNT, index => (
          <View key={index} style={styles.tile}>
            <SkeletonBlock
              width={tileSize}
              height={tileSize}
              borderRadius={radii.coverLarge}
            />
            <SkeletonBlock width={70} height={13} />
            <SkeletonBlock width={50} height={11} />
          </View>
        ))}
      </CoverRail>
    </Skeleton>
  );
}

export function FeedCardsSkeleton() {
  return (
    <Skeleton>
      {times(CARD_COUNT, index => (
        <Card key={index} style={styles.card}>
          <View style={styles.row}>
            <SkeletonBlock width={28} height={28} borderRadius={radii.round} />
            <SkeletonBlock width="44%" height={12} />
          </View>
          <View style={styles.row}>
            <SkeletonBlock width={68} height={68} />
            <View style={styles.titles}>
              <SkeletonBlock width="74%" height={16} />
              <SkeletonBlock width="50%" height={12} />
            </View>
            <SkeletonBlock width={46} height={46} borderRadius={radii.round} />
          </View>
          <SkeletonBlock width="100%" height={13} />
          <SkeletonBlock width="60%" height={13} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  trending: { gap: 8, paddingVertical: 5 },
  tile: { gap: 7, marginTop: 2 },
  card: { gap: 12, marginVertical: 5 },
  row: { alignItems: 'center', flexDirection: 'row', gap: 12 },
  titles: { flex: 1, gap: 9 },
});
