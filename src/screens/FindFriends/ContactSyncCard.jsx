import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconBadge } from '../../components/ui/IconBadge';
import { Text } from '../../components/ui/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../services/ServicesContext';
import { CONTACT_SYNC_STATES } from './contactSyncStates';

export function ContactSyncCard({ status, onSync }) {
  const { system } = useServices();
  const state = CONTACT_SYNC_STATES[status];
  useAnnouncement(status !== 'idle' && state?.title);

  if (!state) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <IconBadge icon={state.icon} size={44} />
      <Text role="heading" variant="cardTitle">
        {state.title}
      </Text>
      <Text color="textSecondary">{state.message}</Text>
      <View style={styles.buttons}>
        {state.hasSettingsButton && (
          <Button
            isCompact
            label="Open settings"
            onPress={() => system.openSettings()}
          />
        )}
        <Button
          isCompact
          variant={state.hasSettingsButton ? 'outline' : 'primary'}
          label="Sync contacts"
          isLoading={status === 'syncing'}
          onPress={onSync}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, marginTop: 4, padding: 18, paddingBottom: 14 },
  buttons: { columnGap: 8, flexDirection: 'row', flexWrap: 'wrap' },
});
