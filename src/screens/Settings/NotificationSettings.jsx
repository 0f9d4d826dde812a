import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Heart from 'lucide-react-native/icons/heart';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { FormField } from '../../components/form/FormField';
import { ActionRow } from '../../components/ui/ActionRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useAccountSetting } from '../../hooks/useAccountSetting';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useServices } from '../../services/ServicesContext';

const SWITCHES = [
  { field: 'notifyOnFollow', icon: UserPlus, label: 'New followers' },
  {
    field: 'notifyOnListShare',
    icon: ListOrdered,
    label: 'Lists shared with you',
  },
  { field: 'notifyOnLike', icon: Heart, label: 'Likes' },
  { field: 'notifyOnComment', icon: MessageCircle, label: 'Comments' },
];

function NotificationSwitch({ field, onEnable, ...rowProps }) {
  const setting = useAccountSetting(field);

  function handleChange(isOn) {
    setting.onChange(isOn);
    if (isOn) {
      onEnable();
    }
  }

  return (
    <SwitchRow {...rowProps} value={setting.value} onChange={handleChange} />
  );
}

export function NotificationSettings() {
  const { system } = useServices();
  const { isDenied, isUndetermined, requestPermission } =
    useNotificationPermission();
  return (
    <FormField label="Notifications">
      <RowGroup>
        {isUndetermined && (
          <ActionRow
            icon={Bell}
            color="accent"
            label="Allow alerts on this phone"
            onPress={requestPermission}
          />
        )}
        {isDenied && (
          <ActionRow
            icon={BellOff}
            color="accent"
            label="Alerts are off on this phone"
            description="Allow them in your phone's settings."
            onPress={() => system.openSettings()}
          />
        )}
        {SWITCHES.map(switchProps => (
          <NotificationSwitch
            key={switchProps.field}
            {...switchProps}
            onEnable={requestPermission}
          />
        ))}
      </RowGroup>
    </FormField>
  );
}
