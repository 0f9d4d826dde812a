import Plus from 'lucide-react-native/icons/plus';
import { useGetLogQuery } from '../../api/logs';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { getItemPalette } from '../../lib/coverDesign';
import { describeLogging } from '../../lib/logs';
import { selectLog } from '../../store/logs';
import { PostDetailScreen } from '../Post/PostDetailScreen';
import { usePostDetail } from '../Post/usePostDetail';
import { LogContent } from './LogContent';

/** Params: `logId`. */
export function LogDetailScreen({ navigation, route }) {
  const detail = usePostDetail(route.params.logId, selectLog, useGetLogQuery);
  const log = detail.post;

  if (!log) {
    return <QueryFallbackScreen query={detail.query} subject="log" />;
  }

  const { item } = log;
  return (
    <PostDetailScreen
      postType="log"
      detail={detail}
      title={item.title}
      bylineDescription={describeLogging(log)}
      tintColor={getItemPalette(item).background}
      menuActions={[
        {
          icon: Plus,
          label: 'Log it again',
          onPress: () => navigation.push('LogEditor', { item }),
        },
      ]}
      onEdit={() => navigation.push('LogEditor', { item, log })}
    >
      <LogContent log={log} isOwn={detail.isOwn} />
    </PostDetailScreen>
  );
}
