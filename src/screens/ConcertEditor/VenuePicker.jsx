import { useState } from 'react';
import { VenueOptions } from '../Search/VenueOptions';
import { SearchOverlay } from './SearchOverlay';

export function VenuePicker({ onChange, onClose }) {
  const [query, setQuery] = useState('');

  function selectVenue(venue) {
    onChange(venue);
    onClose();
  }

  return (
    <SearchOverlay
      title="Venue"
      label="Search venues"
      value={query}
      onChange={setQuery}
      onClose={onClose}
    >
      <VenueOptions query={query} defersCreation onSelect={selectVenue} />
    </SearchOverlay>
  );
}
