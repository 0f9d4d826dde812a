import { ItemDetailScreen } from '../../screens/ItemDetail/ItemDetailScreen';
import { LogDetailScreen } from '../../screens/LogDetail/LogDetailScreen';
import { LogEditorScreen } from '../../screens/LogEditor/LogEditorScreen';
import { ItemCorrectionScreen } from '../../screens/NewItem/ItemCorrectionScreen';
import { NewItemScreen } from '../../screens/NewItem/NewItemScreen';
import { defineEditorRoute } from '../defineEditorRoute';

export const musicRoutes = [
  { name: 'ItemDetail', component: ItemDetailScreen },
  { name: 'LogDetail', component: LogDetailScreen },
  defineEditorRoute('LogEditor', LogEditorScreen),
  defineEditorRoute('NewItem', NewItemScreen),
  defineEditorRoute('ItemCorrection', ItemCorrectionScreen),
];
