import { ListLinkScreen } from '../../screens/ListLink/ListLinkScreen';
import { NotificationsScreen } from '../../screens/Notifications/NotificationsScreen';
import { SendListScreen } from '../../screens/SendList/SendListScreen';
import { defineEditorRoute } from '../defineEditorRoute';

export const sharingRoutes = [
  {
    name: 'ListLink',
    component: ListLinkScreen,
    options: { animation: 'fade' },
  },
  { name: 'Notifications', component: NotificationsScreen },
  defineEditorRoute('SendList', SendListScreen),
];
