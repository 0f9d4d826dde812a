import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { FormField } from '../../components/form/FormField';
import { LimitCounter } from '../../components/form/LimitCounter';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Chip } from '../../components/ui/Chip';
import { Text } from '../../components/ui/Text';
import { useSheets } from '../../hooks/useSheets';
import { formatCount } from '../../lib/format';
import { appendPerformersToNotes, mergePerformers } from '../../lib/performers';
import { MAX_PERFORMER_COUNT } from './concertFormSchema';
import { LineupSheet } from './LineupSheet';
import { PerformerChips } from './PerformerChips';

function ExcessPerformersCard({ form }) {
  const { performers, notes } = form.values;
  const excessNames = performers.slice(MAX_PERFORMER_COUNT);

  function moveExcessToNotes() {
    form.setValues({
      ...form.values,
      performers: performers.slice(0, MAX_PERFORMER_COUNT),
      notes: appendPerformersToNotes(notes, excessNames),
    });
  }

  if (excessNames.length === 0) {
    return null;
  }
  return (
    <Card background="accentSurface" style={styles.card}>
      <Text role="alert" variant="caption">
        A show holds {MAX_PERFORMER_COUNT} other performers. Remove{' '}
        {excessNames.length}, or keep the end of the lineup in your notes.
      </Text>
      <Button
        isCompact
        label={`Move ${formatCount(excessNames.length, 'name')} to notes`}
        onPress={moveExcessToNotes}
      />
    </Card>
  );
}

/** Names past the limit are kept until the user removes or moves them, so that a paste loses nothing. */
export function PerformersField({ form, onOpenPicker }) {
  const { openSheet, getSheetProps } = useSheets();
  const {
    value: performers,
    onChange,
    error,
  } = form.getFieldProps('performers');

  function addLineup(names) {
    form.setValues({
      ...form.values,
      performers: mergePerformers(performers, names),
      lineupDraft: '',
    });
  }

  return (
    <FormField
      label="Also played"
      accessory={
        <LimitCounter count={performers.length} limit={MAX_PERFORMER_COUNT} />
      }
      error={error ?? form.errors.lineupDraft}
    >
      <ExcessPerformersCard form={form} />
      <PerformerChips performers={performers} onChange={onChange}>
        <Chip
          icon={Plus}
          label="Add"
          aria-label="Add performers"
          color="accent"
          onPress={() => onOpenPicker('performers')}
        />
        <Chip
          icon={ClipboardList}
          label="Paste a lineup"
          color="accent"
          onPress={() => openSheet('lineup')}
        />
      </PerformerChips>
      <LineupSheet
        {...getSheetProps('lineup')}
        draft={form.values.lineupDraft}
        onDraftChange={text => form.setFieldValue('lineupDraft', text)}
        onAdd={addLineup}
      />
    </FormField>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'flex-start', gap: 6, paddingBottom: 10 },
});
