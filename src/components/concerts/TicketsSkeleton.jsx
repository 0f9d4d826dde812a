import times from 'lodash/times';
import { StyleSheet } from 'react-native';
import { radii } from '../../theme/metrics';
import { Skeleton, SkeletonBlock } from '../states/Skeleton';

/** The skeleton of a heading above a list of ConcertCard. */
export function TicketsSkeleton({ ticketCount = 4, ticketHeight = 90 }) {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width="45%" height={28} />
      {times(ticketCount, index => (
        <SkeletonBlock
          key={index}
          width="100%"
          height={ticketHeight}
          borderRadius={radii.card}
        />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 10 },
});
