import MicVocal from 'lucide-react-native/icons/mic-vocal';
import PenLine from 'lucide-react-native/icons/pen-line';
import { CatalogResults } from '../../components/catalog/CatalogResults';
import { ItemRow } from '../../components/catalog/ItemRow';
import { EmptyState } from '../../components/states/EmptyState';
import { ActionRow } from '../../components/ui/ActionRow';
import { RowGroup } from '../../components/ui/RowGroup';

const searchHint = (
  <EmptyState
    icon={MicVocal}
    title="Who was on stage?"
    message="Search the catalog, or type any name."
  />
);

/** Offers `query` as free text and the artists that match it. `onSelect` receives `{ name, item }`. */
export function ArtistOptions({ query, idleContent = searchHint, onSelect }) {
  const typedName = query.trim();
  return (
    <CatalogResults
      query={query}
      kind="artist"
      idleContent={idleContent}
      header={
        typedName !== '' && (
          <RowGroup>
            <ActionRow
              icon={PenLine}
              label={`Use “${typedName}” as typed`}
              onPress={() => onSelect({ name: typedName, item: null })}
            />
          </RowGroup>
        )
      }
      renderItem={({ item }) => (
        <ItemRow
          item={item}
          onPress={() => onSelect({ name: item.title, item })}
        />
      )}
    />
  );
}
