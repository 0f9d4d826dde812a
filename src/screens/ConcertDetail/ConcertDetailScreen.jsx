import ListPlus from 'lucide-react-native/icons/list-plus';
import { useGetConcertQuery } from '../../api/concerts';
import { TicketsSkeleton } from '../../components/concerts/TicketsSkeleton';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { useSheets } from '../../hooks/useSheets';
import { describeAttendance, getConcertTitle } from '../../lib/concerts';
import { AddToListSheet } from '../../overlays/AddToListSheet';
import { selectConcert } from '../../store/concerts';
import { PostDetailScreen } from '../Post/PostDetailScreen';
import { usePostDetail } from '../Post/usePostDetail';
import { ConcertContent } from './ConcertContent';

/** Params: `concertId`. */
export function ConcertDetailScreen({ navigation, route }) {
  const { concertId } = route.params;
  const detail = usePostDetail(concertId, selectConcert, useGetConcertQuery);
  const { openSheet, getSheetProps } = useSheets();
  const concert = detail.post;

  if (!concert) {
    return (
      <QueryFallbackScreen
        query={detail.query}
        subject="show"
        skeleton={<TicketsSkeleton ticketCount={1} ticketHeight={134} />}
      />
    );
  }
  return (
    <PostDetailScreen
      postType="concert"
      detail={detail}
      title={getConcertTitle(concert)}
      bylineDescription={describeAttendance(concert)}
      menuActions={[
        {
          icon: ListPlus,
          label: 'Add to list',
          onPress: () => openSheet('addToList'),
        },
      ]}
      onEdit={() => navigation.push('ConcertEditor', { concert })}
    >
      <ConcertContent concert={concert} isOwn={detail.isOwn} />
      <AddToListSheet
        {...getSheetProps('addToList')}
        kind="concert"
        concert={concert}
      />
    </PostDetailScreen>
  );
}
