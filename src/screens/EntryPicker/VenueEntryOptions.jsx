import { LIST_KIND_ICONS } from '../../components/lists/listKindIcons';
import { EmptyState } from '../../components/states/EmptyState';
import { VenueResults } from '../../components/venues/VenueResults';
import { useAddEntry } from '../../hooks/useAddEntry';
import { useSheets } from '../../hooks/useSheets';
import { NewVenueSheet } from '../../overlays/NewVenueSheet';
import { EntryOption } from './EntryOption';

export function VenueEntryOptions({ list, query, onRemove }) {
  const addContent = useAddEntry(list.id);
  const { openSheet, getSheetProps } = useSheets();
  return (
    <>
      <VenueResults
        query={query}
        idleContent={
          <EmptyState
            icon={LIST_KIND_ICONS.venue}
            title="Search for venues"
            message="Type a name or a city."
          />
        }
        renderItem={({ item: venue }) => (
          <EntryOption list={list} content={{ venue }} onRemove={onRemove} />
        )}
        onAddItem={() => openSheet('newVenue')}
      />
      <NewVenueSheet
        {...getSheetProps('newVenue')}
        initialName={query}
        onSelect={venue => addContent({ venue })}
      />
    </>
  );
}
