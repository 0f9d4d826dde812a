import { EntryNoteScreen } from '../../screens/EntryNote/EntryNoteScreen';
import { EntryPickerScreen } from '../../screens/EntryPicker/EntryPickerScreen';
import { ListEditorScreen } from '../../screens/ListEditor/ListEditorScreen';
import { ListFormScreen } from '../../screens/ListForm/ListFormScreen';
import { ListViewScreen } from '../../screens/ListView/ListViewScreen';
import { PairwiseRankingScreen } from '../../screens/PairwiseRanking/PairwiseRankingScreen';
import { defineEditorRoute } from '../defineEditorRoute';

export const listRoutes = [
  { name: 'ListEditor', component: ListEditorScreen },
  { name: 'ListView', component: ListViewScreen },
  defineEditorRoute('NewList', ListFormScreen),
  defineEditorRoute('ListDetails', ListFormScreen),
  defineEditorRoute('EntryPicker', EntryPickerScreen),
  defineEditorRoute('EntryNote', EntryNoteScreen),
  defineEditorRoute('PairwiseRanking', PairwiseRankingScreen),
];
