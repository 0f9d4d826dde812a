import { ConcertDetailScreen } from '../../screens/ConcertDetail/ConcertDetailScreen';
import { ConcertEditorScreen } from '../../screens/ConcertEditor/ConcertEditorScreen';
import { ShowsScreen } from '../../screens/Shows/ShowsScreen';
import { VenueDetailScreen } from '../../screens/VenueDetail/VenueDetailScreen';
import { defineEditorRoute } from '../defineEditorRoute';

export const concertRoutes = [
  { name: 'ConcertDetail', component: ConcertDetailScreen },
  defineEditorRoute('ConcertEditor', ConcertEditorScreen),
  { name: 'Shows', component: ShowsScreen },
  { name: 'VenueDetail', component: VenueDetailScreen },
];
