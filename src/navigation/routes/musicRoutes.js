import { ItemDetailScreen } from '../../screens/ItemDetail/ItemDetailScreen';
import { LogDetailScreen } from '../../screens/LogDetail/LogDetailScreen';
import { LogEditorScreen } from '../../screens/LogEditor/LogEditorScreen';
import { NewItemScreen } from '../../screens/NewItem/NewItemScreen';
import { EDITOR_OPTIONS } from '../screenOptions';

export const musicRoutes = [
  { name: 'ItemDetail', component: ItemDetailScreen },
  { name: 'LogDetail', component: LogDetailScreen },
  { name: 'LogEditor', component: LogEditorScreen, options: EDITOR_OPTIONS },
  { name: 'NewItem', component: NewItemScreen, options: EDITOR_OPTIONS },
];
