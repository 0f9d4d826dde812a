import times from 'lodash/times';
import { StyleSheet } from 'react-native';
import { radii } from '../../theme/metrics';
import { Skeleton, SkeletonBlock } from '../states/Skeleton';

const CARD_COUNT = 4;

export function ListCardsSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      {times(CARD_COUNT, index => (
        <SkeletonBlock key={index} height={94} borderRadius={radii.card} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 10, marginTop: 5 },
});
