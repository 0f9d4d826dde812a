import { EditProfileScreen } from '../../screens/EditProfile/EditProfileScreen';
import { FindFriendsScreen } from '../../screens/FindFriends/FindFriendsScreen';
import { FollowsScreen } from '../../screens/Follows/FollowsScreen';
import { UserProfileScreen } from '../../screens/Profile/UserProfileScreen';
import { UserContentScreen } from '../../screens/UserContent/UserContentScreen';
import { defineEditorRoute } from '../defineEditorRoute';

export const peopleRoutes = [
  { name: 'UserProfile', component: UserProfileScreen },
  { name: 'UserContent', component: UserContentScreen },
  { name: 'Follows', component: FollowsScreen },
  { name: 'FindFriends', component: FindFriendsScreen },
  defineEditorRoute('EditProfile', EditProfileScreen),
];
