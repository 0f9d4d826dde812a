import { ListenLaterScreen } from '../../screens/ListenLater/ListenLaterScreen';

export const feedRoutes = [
  { name: 'ListenLater', component: ListenLaterScreen },
];
