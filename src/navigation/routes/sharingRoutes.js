import { ListLinkScreen } from '../../screens/ListLink/ListLinkScreen';
import { NotificationsScreen } from '../../screens/Notifications/NotificationsScreen';
import { SendListScreen } from '../../screens/SendList/SendListScreen';
import { EDITOR_OPTIONS } from '../screenOptions';

export const sharingRoutes = [
  {
    name: 'ListLink',
    component: ListLinkScreen,
    options: { animation: 'fade' },
  },
  { name: 'Notifications', component: NotificationsScreen },
  { name: 'SendList', component: SendListScreen, options: EDITOR_OPTIONS },
];
