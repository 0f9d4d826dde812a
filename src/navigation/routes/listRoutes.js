import { EntryNoteScreen } from '../../screens/EntryNote/EntryNoteScreen';
import { EntryPickerScreen } from '../../screens/EntryPicker/EntryPickerScreen';
import { ListEditorScreen } from '../../screens/ListEditor/ListEditorScreen';
import { ListFormScreen } from '../../screens/ListForm/ListFormScreen';
import { ListViewScreen } from '../../screens/ListView/ListViewScreen';
import { PairwiseRankingScreen } from '../../screens/PairwiseRanking/PairwiseRankingScreen';
import { EDITOR_OPTIONS } from '../screenOptions';

export const listRoutes = [
  { name: 'ListEditor', component: ListEditorScreen },
  { name: 'ListView', component: ListViewScreen },
  { name: 'NewList', component: ListFormScreen, options: EDITOR_OPTIONS },
  { name: 'ListDetails', component: ListFormScreen, options: EDITOR_OPTIONS },
  {
    name: 'EntryPicker',
    component: EntryPickerScreen,
    options: EDITOR_OPTIONS,
  },
  { name: 'EntryNote', component: EntryNoteScreen, options: EDITOR_OPTIONS },
  {
    name: 'PairwiseRanking',
    component: PairwiseRankingScreen,
    options: EDITOR_OPTIONS,
  },
];
