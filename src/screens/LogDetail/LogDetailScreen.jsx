import Plus from 'lucide-react-native/icons/plus';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { getItemPalette } from '../../lib/coverDesign';
import { selectLog } from '../../store/logs';
import { PostDetailScreen } from '../Post/PostDetailScreen';
import { PostSkeleton } from '../Post/PostSkeleton';
import { usePostDetail } from '../Post/usePostDetail';
import { LogContent } from './LogContent';

/** Params: `logId`. */
export function LogDetailScreen({ navigation, route }) {
  const postKey = { type: 'log', id: route.params.logId };
  const detail = usePostDetail(postKey, selectLog);
  const { post: log, isOwn } = detail;

  if (!log) {
    return (
      <QueryFallbackScreen
        query={detail.query}
        subject="log"
        skeleton={<PostSkeleton cardHeight={102} />}
      />
    );
  }

  const { item } = log;
  return (
    <PostDetailScreen
      detail={detail}
      tintColor={getItemPalette(item).background}
      menuActions={[
        {
          icon: Plus,
          label: isOwn ? 'Log it again' : 'Log it yourself',
          onPress: () => navigation.push('LogEditor', { item }),
        },
      ]}
      onEdit={() => navigation.push('LogEditor', { item, log })}
      renderContent={engagementBar => (
        <>
          <LogContent log={log} isOwn={isOwn} />
          {engagementBar}
        </>
      )}
    />
  );
}
