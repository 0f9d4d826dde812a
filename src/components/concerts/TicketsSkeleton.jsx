import times from 'lodash/times';
import { StyleSheet } from 'react-native';
import { radii } from '../../theme/metrics';
import { Skeleton, SkeletonBlock } from '../states/Skeleton';

const TICKET_COUNT = 4;

/** The skeleton of a heading above a list of ConcertCard. */
export function TicketsSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width="45%" height={28} />
      {times(TICKET_COUNT, index => (
        <SkeletonBlock
          key={index}
          width="100%"
          height={90}
          borderRadius={radii.card}
        />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 10 },
});
