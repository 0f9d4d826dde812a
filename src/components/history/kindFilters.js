import { ITEM_KIND_LABELS } from '../../lib/items';
import { LIST_KIND_LABELS } from '../../lib/lists';

const ALL_FILTER = { value: null, label: 'All' };

const MUSIC_FILTERS = Object.keys(ITEM_KIND_LABELS).map(kind => ({
  value: kind,
  label: LIST_KIND_LABELS[kind],
}));

export const ITEM_KIND_FILTERS = [ALL_FILTER, ...MUSIC_FILTERS];

export const DIARY_KIND_FILTERS = [
  ALL_FILTER,
  { value: 'concert', label: LIST_KIND_LABELS.concert },
  ...MUSIC_FILTERS,
];
