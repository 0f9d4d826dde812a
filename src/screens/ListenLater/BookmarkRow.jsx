import { StyleSheet, View } from 'react-native';
import { BookmarkButton } from '../../components/bookmarks/BookmarkButton';
import { ItemRow } from '../../components/catalog/ItemRow';
import { LogItemButton } from '../../components/logs/LogItemButton';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { Text } from '../../components/ui/Text';
import { Avatar } from '../../components/users/Avatar';
import { useOpenItem } from '../../hooks/useOpenItem';

export function BookmarkRow({ bookmark: { id, item, fromUser } }) {
  const openItem = useOpenItem();
  return (
    <ItemRow
      item={item}
      onPress={() => openItem(item)}
      action={
        <View style={styles.actions}>
          <LogItemButton item={item} />
          <BookmarkButton item={item} />
        </View>
      }
    >
      {fromUser && (
        <View style={styles.source}>
          <Avatar user={fromUser} size={20} />
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            style={styles.sourceName}
          >
            From {fromUser.displayName}
          </Text>
        </View>
      )}
      <SyncBadge rowId={id} />
    </ItemRow>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginRight: -12 },
  source: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  sourceName: { flex: 1 },
});
