import { useNavigation } from '@react-navigation/native';
import Ticket from 'lucide-react-native/icons/ticket';
import { ActionRow } from '../../components/ui/ActionRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { getConcertTitle } from '../../lib/concerts';
import { formatRelativeDate } from '../../lib/dates';
import { formatNumber, joinDetails } from '../../lib/format';

function describeLatestConcert([concert]) {
  return concert
    ? joinDetails(
        getConcertTitle(concert),
        formatRelativeDate(concert.attendedOn),
      )
    : 'Concerts and festivals you went to';
}

export function ShowsLink({ concerts }) {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ActionRow
        icon={Ticket}
        label="Shows"
        description={describeLatestConcert(concerts)}
        value={formatNumber(concerts.length)}
        onPress={() => navigation.push('Shows')}
      />
    </RowGroup>
  );
}
