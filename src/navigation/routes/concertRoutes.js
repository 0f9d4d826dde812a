import { ShowsScreen } from '../../screens/Shows/ShowsScreen';

export const concertRoutes = [{ name: 'Shows', component: ShowsScreen }];
