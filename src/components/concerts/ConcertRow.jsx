import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { SyncBadge } from '../sync/SyncBadge';
import { ConcertCard } from './ConcertCard';

/** A ConcertCard in a list. It opens the concert and shows its sync state. */
export function ConcertRow({ concert, ...cardProps }) {
  const navigation = useNavigation();
  return (
    <ConcertCard
      concert={concert}
      onPress={() =>
        navigation.push('ConcertDetail', { concertId: concert.id })
      }
      style={styles.row}
      {...cardProps}
    >
      <SyncBadge rowId={concert.id} />
    </ConcertCard>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: 5 },
});
