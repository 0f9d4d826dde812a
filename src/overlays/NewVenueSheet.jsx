import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { zVenueCreate } from '../api/generated/schemas';
import { FormField } from '../components/form/FormField';
import { SubmitButton } from '../components/form/SubmitButton';
import { TextField } from '../components/form/TextField';
import { Chip, ChipGroup } from '../components/ui/Chip';
import { Sheet } from '../components/ui/Sheet';
import { VenueRow } from '../components/venues/VenueRow';
import { useForm } from '../hooks/useForm';
import { useVenueSearch } from '../hooks/useVenueSearch';
import { suggestVenueName } from '../lib/venues';
import { createVenue } from '../store/venues';

const MAX_MATCH_COUNT = 3;

const MESSAGES = {
  name: `Enter a name of up to ${zVenueCreate.shape.name.maxLength} characters`,
  city: `Enter a city of up to ${zVenueCreate.shape.city.maxLength} characters`,
};

function MatchingVenues({ query, onSelect }) {
  const { items: venues } = useVenueSearch(query);
  if (query.trim() === '' || venues.length === 0) {
    return null;
  }
  return (
    <FormField label="Is it one of these?">
      <View>
        {venues.slice(0, MAX_MATCH_COUNT).map(venue => (
          <VenueRow
            key={venue.id}
            venue={venue}
            onPress={() => onSelect(venue)}
          />
        ))}
      </View>
    </FormField>
  );
}

function NewVenueForm({ initialName, defersCreation, onSelect }) {
  const dispatch = useDispatch();
  const form = useForm({
    initialValues: { name: initialName.trim(), city: '' },
    schema: zVenueCreate,
    messages: MESSAGES,
    getPayload: ({ name, city }) => ({ name: name.trim(), city: city.trim() }),
    onSubmit: async values =>
      onSelect(defersCreation ? values : await dispatch(createVenue(values))),
  });
  const suggestedName = suggestVenueName(form.values);
  return (
    <>
      <TextField
        label="Venue name"
        autoCapitalize="words"
        {...form.getFieldProps('name')}
      />
      <TextField
        label="City"
        autoCapitalize="words"
        {...form.getFieldProps('city')}
      />
      {suggestedName && (
        <FormField label="Is the city part of its name?">
          <ChipGroup>
            <Chip
              label={`Shorten to “${suggestedName}”`}
              color="accent"
              onPress={() => form.setFieldValue('name', suggestedName)}
            />
          </ChipGroup>
        </FormField>
      )}
      <MatchingVenues
        query={`${form.values.name} ${form.values.city}`}
        onSelect={onSelect}
      />
      <SubmitButton form={form} label="Add venue" />
    </>
  );
}

/**
 * Closes and calls `onSelect` with the new venue, or with an existing one that the user picked instead.
 * With `defersCreation`, a new venue is only `{ name, city }`, and the caller creates it.
 */
export function NewVenueSheet({
  isOpen,
  onClose,
  initialName = '',
  defersCreation,
  onSelect,
}) {
  function selectVenue(venue) {
    onClose();
    onSelect(venue);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Add a venue"
      message="Everyone on Earmark can find it. Nobody sees who added it."
    >
      <NewVenueForm
        initialName={initialName}
        defersCreation={defersCreation}
        onSelect={selectVenue}
      />
    </Sheet>
  );
}
