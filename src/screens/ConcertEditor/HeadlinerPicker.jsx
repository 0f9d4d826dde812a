import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import { ArtistOptions } from './ArtistOptions';
import { SearchOverlay } from './SearchOverlay';

export function HeadlinerPicker({ value, onChange, onClose }) {
  const [query, setQuery] = useState(value?.name ?? '');

  function selectHeadliner(headliner) {
    onChange(headliner);
    onClose();
  }

  function selectTypedName() {
    const name = query.trim();
    if (name !== '') {
      selectHeadliner(name === value?.name ? value : { name, item: null });
    }
  }

  return (
    <SearchOverlay
      title="Headliner"
      label="Search artists"
      value={query}
      onChange={setQuery}
      enterKeyHint="done"
      onSubmitEditing={selectTypedName}
      onClose={onClose}
      footer={
        value && (
          <Button
            variant="outline"
            label="Remove headliner"
            onPress={() => selectHeadliner(null)}
          />
        )
      }
    >
      <ArtistOptions query={query} onSelect={selectHeadliner} />
    </SearchOverlay>
  );
}
