import times from 'lodash/times';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton';
import { BUTTON_HEIGHT, radii, SECTION_GAP } from '../../theme/metrics';

function BlockRow({ blockCount, ...blockProps }) {
  return (
    <View style={styles.row}>
      {times(blockCount, index => (
        <View key={index} style={styles.cell}>
          <SkeletonBlock {...blockProps} />
        </View>
      ))}
    </View>
  );
}

export function ProfileSkeleton({ hasHeading }) {
  return (
    <Skeleton style={styles.skeleton}>
      {hasHeading && (
        <View style={styles.row}>
          <SkeletonBlock width={68} height={68} borderRadius={radii.round} />
          <SkeletonBlock width="40%" height={22} />
        </View>
      )}
      <BlockRow blockCount={4} height={44} />
      <BlockRow
        blockCount={2}
        height={BUTTON_HEIGHT}
        borderRadius={radii.round}
      />
      <SkeletonBlock width="35%" height={22} />
      <BlockRow blockCount={3} height={106} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SECTION_GAP },
  row: { alignItems: 'center', flexDirection: 'row', gap: 10 },
  cell: { flex: 1 },
});
