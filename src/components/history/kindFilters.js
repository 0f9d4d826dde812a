import { ITEM_KIND_LABELS } from '../../lib/items';
import { LIST_KIND_LABELS } from '../../lib/lists';

export const ITEM_KIND_FILTERS = [
  { value: null, label: 'All' },
  ...Object.keys(ITEM_KIND_LABELS).map(kind => ({
    value: kind,
    label: LIST_KIND_LABELS[kind],
  })),
];

export const DIARY_KIND_FILTERS = [
  ...ITEM_KIND_FILTERS,
  { value: 'concert', label: 'Shows' },
];
