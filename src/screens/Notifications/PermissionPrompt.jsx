import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { ActionRow } from '../../components/ui/ActionRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useServices } from '../../services/ServicesContext';

export function PermissionPrompt() {
  const { system } = useServices();
  const { isDenied, isUndetermined, requestPermission } =
    useNotificationPermission();

  if (isUndetermined) {
    return (
      <RowGroup>
        <ActionRow
          icon={BellRing}
          label="Turn on alerts"
          description="Hear about likes, comments, followers and lists."
          onPress={requestPermission}
        />
      </RowGroup>
    );
  }
  return (
    isDenied && (
      <RowGroup>
        <ActionRow
          icon={BellOff}
          label="Alerts are off"
          description="Turn them on in your phone's settings."
          onPress={() => system.openSettings()}
        />
      </RowGroup>
    )
  );
}
