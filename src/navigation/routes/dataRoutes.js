import { ExportScreen } from '../../screens/Export/ExportScreen';
import { ImportScreen } from '../../screens/Import/ImportScreen';

export const dataRoutes = [
  { name: 'Export', component: ExportScreen },
  { name: 'Import', component: ImportScreen },
];
