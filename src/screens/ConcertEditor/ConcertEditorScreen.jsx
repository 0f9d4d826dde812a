import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextArea } from '../../components/form/TextArea';
import { RatingInput } from '../../components/ratings/RatingInput';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useAddEntry } from '../../hooks/useAddEntry';
import { CONCERT_TYPE_OPTIONS } from '../../lib/concerts';
import { PostEditorScreen } from '../Post/PostEditorScreen';
import { MAX_NOTES_LENGTH } from './concertFormSchema';
import { EventFields } from './EventFields';
import { HeadlinerPicker } from './HeadlinerPicker';
import { PerformersField } from './PerformersField';
import { PerformersPicker } from './PerformersPicker';
import { useConcertForm } from './useConcertForm';
import { VenuePicker } from './VenuePicker';

const FIELD_NAMES = {
  headliner: 'headliner',
  eventName: 'event name',
  venue: 'venue',
  attendedOn: 'date',
  performers: 'lineup',
  lineupDraft: 'pasted lineup',
  experienceRating: 'show rating',
  venueRating: 'venue rating',
  notes: 'notes',
};

const PICKERS_BY_FIELD = {
  headliner: HeadlinerPicker,
  performers: PerformersPicker,
  venue: VenuePicker,
};

/** Each preset has its own draft, because a restored draft replaces every value of the form. */
function getNewDraftId({ headliner, venue }) {
  return ['concert', headliner?.id, venue?.id].filter(Boolean).join(':');
}

/**
 * Params, all optional: `concert` to edit, or a `headliner` item and a `venue` to preset
 * and the `listId` of a list to add the new concert to.
 */
export function ConcertEditorScreen({ navigation, route }) {
  const { concert, headliner, venue, listId } = route.params ?? {};
  const addToList = useAddEntry(listId);
  const form = useConcertForm({
    concert,
    headliner,
    venue,
    onSaved: showSavedConcert,
  });
  const [pickerField, setPickerField] = useState(null);
  const Picker = PICKERS_BY_FIELD[pickerField];

  async function showSavedConcert(savedConcert) {
    if (listId) {
      await addToList({ concert: savedConcert });
    }
    const isShownByPreviousScreen = concert || headliner || venue || listId;
    if (isShownByPreviousScreen) {
      navigation.goBack();
    } else {
      navigation.replace('ConcertDetail', { concertId: savedConcert.id });
    }
  }

  return (
    <>
      <View
        // A flattened view would reattach its children whenever aria-hidden changes.
        collapsable={false}
        aria-hidden={pickerField !== null}
        style={styles.editor}
      >
        <PostEditorScreen
          postType="concert"
          post={concert}
          newDraftId={getNewDraftId({ headliner, venue })}
          title={concert ? 'Edit show' : 'Log a show'}
          form={form}
          fieldNames={FIELD_NAMES}
        >
          <SegmentedControl
            label="Type"
            options={CONCERT_TYPE_OPTIONS}
            {...form.getFieldProps('type')}
          />
          <EventFields form={form} onOpenPicker={setPickerField} />
          <PerformersField form={form} onOpenPicker={setPickerField} />
          <RatingInput
            label="The show"
            isClearable={concert?.isImported}
            {...form.getFieldProps('experienceRating')}
          />
          <RatingInput
            label="The venue"
            isClearable={concert?.isImported}
            {...form.getFieldProps('venueRating')}
          />
          <TextArea
            label="Notes"
            placeholder="What do you want to remember?"
            lengthLimit={MAX_NOTES_LENGTH}
            {...form.getFieldProps('notes')}
          />
        </PostEditorScreen>
      </View>
      {Picker && (
        <Picker
          {...form.getFieldProps(pickerField)}
          onClose={() => setPickerField(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1 },
});
