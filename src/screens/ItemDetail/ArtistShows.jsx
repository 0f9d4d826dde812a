import { useNavigation } from '@react-navigation/native';
import Ticket from 'lucide-react-native/icons/ticket';
import { useSelector } from 'react-redux';
import { ConcertRow } from '../../components/concerts/ConcertRow';
import { ExpandableSection } from '../../components/layout/ExpandableSection';
import { ActionRow } from '../../components/ui/ActionRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { selectArtistConcerts } from '../../store/concerts';

export function ArtistShows({ artist }) {
  const navigation = useNavigation();
  const concerts = useSelector(state => selectArtistConcerts(state, artist));
  const logAction = {
    label: 'Log a show',
    onPress: () => navigation.push('ConcertEditor', { headliner: artist }),
  };

  if (concerts.length === 0) {
    return (
      <RowGroup>
        <ActionRow
          icon={Ticket}
          description="Have you seen them live?"
          {...logAction}
        />
      </RowGroup>
    );
  }
  return (
    <ExpandableSection
      title="Your shows"
      link={logAction}
      rows={concerts}
      renderRow={concert => <ConcertRow concert={concert} />}
    />
  );
}
