import { ITEM_KIND_LABELS } from '../../lib/items';
import { LIST_KIND_LABELS } from '../../lib/lists';

const ITEM_KINDS = Object.keys(ITEM_KIND_LABELS);

function buildKindFilters(kinds) {
  return [
    { value: null, label: 'All' },
    ...kinds.map(kind => ({ value: kind, label: LIST_KIND_LABELS[kind] })),
  ];
}

export const ITEM_KIND_FILTERS = buildKindFilters(ITEM_KINDS);

export const DIARY_KIND_FILTERS = buildKindFilters(['concert', ...ITEM_KINDS]);
