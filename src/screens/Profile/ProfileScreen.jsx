import Settings from 'lucide-react-native/icons/settings';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { TabScreen } from '../../components/layout/TabScreen';
import { ShareButton } from '../../components/sharing/ShareButton';
import { IconButton } from '../../components/ui/IconButton';
import { useAccount } from '../../session/SessionContext';
import { OwnProfile } from './OwnProfile';

export function ProfileScreen({ navigation }) {
  const account = useAccount();
  return (
    <TabScreen
      actions={
        <>
          <ShareButton subjectType="user" subject={account} />
          <IconButton
            icon={UserPlus}
            label="Search for people"
            onPress={() => navigation.push('FindFriends')}
          />
          <IconButton
            icon={Settings}
            label="Settings"
            onPress={() => navigation.push('Settings')}
          />
        </>
      }
    >
      <OwnProfile />
    </TabScreen>
  );
}
