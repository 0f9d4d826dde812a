import ListPlus from 'lucide-react-native/icons/list-plus';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { useSheets } from '../../hooks/useSheets';
import { AddToListSheet } from '../../overlays/AddToListSheet';
import { selectConcert } from '../../store/concerts';
import { PostDetailScreen } from '../Post/PostDetailScreen';
import { PostSkeleton } from '../Post/PostSkeleton';
import { usePostDetail } from '../Post/usePostDetail';
import { ConcertContent } from './ConcertContent';

/** Params: `concertId`. */
export function ConcertDetailScreen({ navigation, route }) {
  const postKey = { type: 'concert', id: route.params.concertId };
  const detail = usePostDetail(postKey, selectConcert);
  const { openSheet, getSheetProps } = useSheets();
  const { post: concert, isOwn } = detail;

  if (!concert) {
    return (
      <QueryFallbackScreen
        query={detail.query}
        subject="show"
        skeleton={<PostSkeleton cardHeight={134} />}
      />
    );
  }

  const addToListAction = {
    icon: ListPlus,
    label: 'Add to list',
    onPress: () => openSheet('addToList'),
  };
  return (
    <>
      <PostDetailScreen
        detail={detail}
        menuActions={isOwn ? [addToListAction] : []}
        onEdit={() => navigation.push('ConcertEditor', { concert })}
        renderContent={engagementBar => (
          <ConcertContent
            concert={concert}
            isOwn={isOwn}
            engagementBar={engagementBar}
          />
        )}
      />
      <AddToListSheet
        {...getSheetProps('addToList')}
        kind="concert"
        concert={concert}
      />
    </>
  );
}
