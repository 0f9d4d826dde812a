import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Search from 'lucide-react-native/icons/search';
import User from 'lucide-react-native/icons/user';
import { FeedScreen } from '../screens/Feed/FeedScreen';
import { ListsScreen } from '../screens/Lists/ListsScreen';
import { ProfileScreen } from '../screens/Profile/ProfileScreen';
import { SearchScreen } from '../screens/Search/SearchScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

function renderTabBar(props) {
  return <TabBar {...props} />;
}

export function MainTabs() {
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen
        name="Feed"
        component={FeedScreen}
        options={{ icon: House }}
      />
      <Tabs.Screen
        name="Search"
        component={SearchScreen}
        options={{ icon: Search }}
      />
      <Tabs.Screen
        name="Lists"
        component={ListsScreen}
        options={{ icon: ListOrdered }}
      />
      <Tabs.Screen
        name="Profile"
        component={ProfileScreen}
        options={{ icon: User }}
      />
    </Tabs.Navigator>
  );
}
