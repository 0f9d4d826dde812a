import { useState } from 'react';
import { FormField } from '../../components/form/FormField';
import { LimitCounter } from '../../components/form/LimitCounter';
import { Button } from '../../components/ui/Button';
import { mergePerformers } from '../../lib/performers';
import { ArtistOptions } from './ArtistOptions';
import { MAX_PERFORMER_COUNT } from './concertFormSchema';
import { PerformerChips } from './PerformerChips';
import { SearchOverlay } from './SearchOverlay';

/** Stays open after each selection, and lists `performers` while the query is blank. */
export function PerformersPicker({ value: performers, onChange, onClose }) {
  const [query, setQuery] = useState('');

  function addPerformer({ name }) {
    onChange(mergePerformers(performers, [name]));
    setQuery('');
  }

  function addTypedName() {
    const name = query.trim();
    if (name !== '') {
      addPerformer({ name });
    }
  }

  function confirmSelection() {
    addTypedName();
    onClose();
  }

  const addedPerformers = (
    <FormField
      label="Added"
      accessory={
        <LimitCounter count={performers.length} limit={MAX_PERFORMER_COUNT} />
      }
    >
      <PerformerChips performers={performers} onChange={onChange} />
    </FormField>
  );

  return (
    <SearchOverlay
      title="Also played"
      label="Search artists"
      value={query}
      onChange={setQuery}
      enterKeyHint="next"
      submitBehavior="submit"
      onSubmitEditing={addTypedName}
      onClose={onClose}
      footer={<Button label="Done" onPress={confirmSelection} />}
    >
      <ArtistOptions
        query={query}
        idleContent={performers.length > 0 ? addedPerformers : undefined}
        onSelect={addPerformer}
      />
    </SearchOverlay>
  );
}
