import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { SyncFailureCard } from '../../components/sync/SyncFailureCard';
import { IconBadge } from '../../components/ui/IconBadge';
import { MediaRow } from '../../components/ui/MediaRow';
import { Text } from '../../components/ui/Text';
import { ENTITY_DISPLAYS } from './entityDisplays';

const OPERATION_LABELS = { create: 'New', update: 'Edited', delete: 'Deleted' };

export function UnsyncedChangeRow({ change }) {
  const navigation = useNavigation();
  const { id, entity, operation, row, failure } = change;
  const { noun, icon, getTitle, getRoute } = ENTITY_DISPLAYS[entity];
  const isDeleted = operation === 'delete' && !failure;
  const canOpen = row !== undefined && !isDeleted;

  return (
    <View style={failure && styles.failed}>
      <MediaRow
        leading={<IconBadge icon={icon} size={44} />}
        title={row ? getTitle(row) : 'No longer on this phone'}
        subtitle={`${OPERATION_LABELS[operation]} ${noun}`}
        trailing={
          canOpen && (
            <Text variant="label" color="accent">
              Open
            </Text>
          )
        }
        onPress={canOpen ? () => navigation.push(...getRoute(row)) : undefined}
      >
        {!failure && <SyncBadge rowId={id} />}
      </MediaRow>
      <SyncFailureCard key={id} rowId={id} />
    </View>
  );
}

const styles = StyleSheet.create({
  failed: { paddingBottom: 12 },
});
