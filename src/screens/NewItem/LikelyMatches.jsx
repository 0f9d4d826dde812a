import { ItemRow } from '../../components/catalog/ItemRow';
import { FormField } from '../../components/form/FormField';
import { RowGroup } from '../../components/ui/RowGroup';
import { useCatalogSearch } from '../../hooks/useCatalogSearch';

const MAX_MATCH_COUNT = 3;

export function LikelyMatches({ values, excludedId, onSelect }) {
  const { kind, title, artistName } = values;
  const { items } = useCatalogSearch({
    kind,
    query: kind === 'artist' ? title : `${title} ${artistName}`,
  });
  const matches = items.filter(item => item.id !== excludedId);

  if (matches.length === 0) {
    return null;
  }
  return (
    <FormField label="Is it one of these?">
      <RowGroup>
        {matches.slice(0, MAX_MATCH_COUNT).map(item => (
          <ItemRow key={item.id} item={item} onPress={() => onSelect(item)} />
        ))}
      </RowGroup>
    </FormField>
  );
}
