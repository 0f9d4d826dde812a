import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { PostByline } from '../../components/posts/PostByline';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { SyncFailureCard } from '../../components/sync/SyncFailureCard';
import { IconButton } from '../../components/ui/IconButton';
import { useSheets } from '../../hooks/useSheets';
import { getItemPalette } from '../../lib/coverDesign';
import { describeLogging } from '../../lib/logs';
import { DeleteLogSheet } from '../../overlays/DeleteLogSheet';
import { MenuSheet } from '../../overlays/MenuSheet';
import { LogContent } from './LogContent';
import { useLogDetail } from './useLogDetail';

/** Params: `logId`. */
export function LogDetailScreen({ navigation, route }) {
  const { log, author, isOwn, query } = useLogDetail(route.params.logId);
  const { openSheet, getSheetProps } = useSheets();

  if (!log) {
    return <QueryFallbackScreen query={query} subject="log" />;
  }

  const { item } = log;
  const editLog = () => navigation.push('LogEditor', { item, log });
  const menuActions = [
    { icon: Pencil, label: 'Edit log', onPress: editLog },
    {
      icon: Plus,
      label: 'Log it again',
      onPress: () => navigation.push('LogEditor', { item }),
    },
    {
      icon: Trash,
      label: 'Delete log',
      color: 'danger',
      onPress: () => openSheet('delete'),
    },
  ];

  return (
    <Screen
      tintColor={getItemPalette(item).background}
      actions={
        isOwn && (
          <IconButton
            icon={Ellipsis}
            label="More"
            onPress={() => openSheet('menu')}
          />
        )
      }
    >
      <ScreenScrollView>
        <OfflineNotice />
        <SyncFailureCard
          rowId={log.id}
          onEdit={editLog}
          onDiscarded={navigation.goBack}
        />
        <PostByline
          user={author}
          description={describeLogging(log)}
          timestamp={log.createdAt}
        />
        <LogContent log={log} isOwn={isOwn} />
      </ScreenScrollView>
      <MenuSheet
        {...getSheetProps('menu')}
        title={item.title}
        actions={menuActions}
      />
      <DeleteLogSheet
        {...getSheetProps('delete')}
        log={log}
        onDeleted={navigation.goBack}
      />
    </Screen>
  );
}
