import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton';
import { radii, SECTION_GAP } from '../../theme/metrics';

/** The skeleton of a log's or a concert's byline, card and review. */
export function PostSkeleton({ cardHeight }) {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width="55%" height={28} borderRadius={radii.round} />
      <SkeletonBlock
        width="100%"
        height={cardHeight}
        borderRadius={radii.card}
      />
      <View style={styles.lines}>
        <SkeletonBlock width="100%" height={16} />
        <SkeletonBlock width="92%" height={16} />
        <SkeletonBlock width="58%" height={16} />
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SECTION_GAP },
  lines: { gap: 11 },
});
