import { CompareScreen } from '../../screens/Compare/CompareScreen';
import { ListCompareScreen } from '../../screens/ListCompare/ListCompareScreen';

export const compareRoutes = [
  { name: 'Compare', component: CompareScreen },
  { name: 'ListCompare', component: ListCompareScreen },
];
