import { useNavigation } from '@react-navigation/native';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { StyleSheet, View } from 'react-native';
import { BookmarkButton } from '../../components/bookmarks/BookmarkButton';
import { ItemRow } from '../../components/catalog/ItemRow';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { Avatar } from '../../components/users/Avatar';
import { useOpenItem } from '../../hooks/useOpenItem';

export function BookmarkRow({ bookmark: { id, item, fromUser } }) {
  const navigation = useNavigation();
  const openItem = useOpenItem();
  return (
    <ItemRow
      item={item}
      onPress={() => openItem(item)}
      action={
        <View style={styles.actions}>
          <IconButton
            icon={CirclePlus}
            label={`Log ${item.title}`}
            color="textSecondary"
            onPress={() => navigation.push('LogEditor', { item })}
          />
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
