import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useSelector } from 'react-redux';
import { useGetFollowingCountQuery } from '../../api/users';
import { DECORATIVE_COVERS } from '../../components/catalog/decorativeCovers';
import {
  CoversIllustration,
  EmptyState,
} from '../../components/states/EmptyState';
import { Button } from '../../components/ui/Button';
import { useAccount } from '../../session/SessionContext';
import { selectLogs } from '../../store/logs';

export function EmptyFeed() {
  const navigation = useNavigation();
  const hasLogs = useSelector(state => selectLogs(state).length > 0);
  const { data: followingCount } = useGetFollowingCountQuery(useAccount().id);
  return (
    <EmptyState
      illustration={<CoversIllustration items={DECORATIVE_COVERS} />}
      title="Follow friends to fill your feed"
      message={
        followingCount > 0
          ? 'Nothing new from the people you follow yet. What they log next will show up here.'
          : 'See what they have on repeat, which shows they caught and what to skip.'
      }
    >
      <Button
        icon={UserPlus}
        label="Find Friends"
        onPress={() => navigation.navigate('FindFriends')}
      />
      <Button
        variant="text"
        label={hasLogs ? 'Log an album' : 'Log your first album'}
        onPress={() => navigation.navigate('Search')}
      />
    </EmptyState>
  );
}
