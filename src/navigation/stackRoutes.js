import { compareRoutes } from './routes/compareRoutes';
import { concertRoutes } from './routes/concertRoutes';
import { dataRoutes } from './routes/dataRoutes';
import { feedRoutes } from './routes/feedRoutes';
import { historyRoutes } from './routes/historyRoutes';
import { listRoutes } from './routes/listRoutes';
import { musicRoutes } from './routes/musicRoutes';
import { peopleRoutes } from './routes/peopleRoutes';
import { settingsRoutes } from './routes/settingsRoutes';
import { sharingRoutes } from './routes/sharingRoutes';

export const stackRoutes = [
  ...compareRoutes,
  ...concertRoutes,
  ...dataRoutes,
  ...feedRoutes,
  ...historyRoutes,
  ...listRoutes,
  ...musicRoutes,
  ...peopleRoutes,
  ...settingsRoutes,
  ...sharingRoutes,
];
