import MicVocal from 'lucide-react-native/icons/mic-vocal';
import PenLine from 'lucide-react-native/icons/pen-line';
import { StyleSheet, View } from 'react-native';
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

/** Offers the artists that match `query`, then `query` as free text. `onSelect` receives `{ name, item }`. */
export function ArtistOptions({ query, idleContent = searchHint, onSelect }) {
  const typedName = query.trim();
  return (
    <CatalogResults
      query={query}
      kind="artist"
      idleContent={idleContent}
      footer={
        typedName !== '' && (
          <View style={styles.freeText}>
            <RowGroup>
              <ActionRow
                icon={PenLine}
                label={`Use “${typedName}” as typed`}
                onPress={() => onSelect({ name: typedName, item: null })}
              />
            </RowGroup>
          </View>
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

const styles = StyleSheet.create({
  freeText: { marginTop: 8 },
});
