import { ConcertDetailScreen } from '../../screens/ConcertDetail/ConcertDetailScreen';
import { ConcertEditorScreen } from '../../screens/ConcertEditor/ConcertEditorScreen';
import { ShowsScreen } from '../../screens/Shows/ShowsScreen';
import { VenueDetailScreen } from '../../screens/VenueDetail/VenueDetailScreen';
import { EDITOR_OPTIONS } from '../screenOptions';

export const concertRoutes = [
  { name: 'ConcertDetail', component: ConcertDetailScreen },
  {
    name: 'ConcertEditor',
    component: ConcertEditorScreen,
    options: EDITOR_OPTIONS,
  },
  { name: 'Shows', component: ShowsScreen },
  { name: 'VenueDetail', component: VenueDetailScreen },
];
