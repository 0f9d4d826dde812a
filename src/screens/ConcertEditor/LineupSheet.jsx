import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { TextField } from '../../components/form/TextField';
import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import { formatCount } from '../../lib/format';
import { parseLineup } from '../../lib/performers';

/** The state is inside the sheet's portal, where it updates in the same render as the input. */
function LineupForm({ draft, onDraftChange, onAdd }) {
  const [lineup, setLineup] = useState(draft);
  const names = parseLineup(lineup);

  function changeLineup(text) {
    onDraftChange(text);
    setLineup(text);
  }

  return (
    <>
      <TextField
        label="Lineup"
        multiline
        autoCapitalize="words"
        autoCorrect={false}
        value={lineup}
        onChange={changeLineup}
        style={styles.input}
      />
      <Button
        label={
          names.length > 0
            ? `Add ${formatCount(names.length, 'name')}`
            : 'Add names'
        }
        isDisabled={names.length === 0}
        onPress={() => onAdd(names)}
      />
    </>
  );
}

/** Calls `onAdd` with the names. `draft` is the text that has not been added yet. */
export function LineupSheet({ isOpen, onClose, onAdd, ...draftProps }) {
  function addNames(names) {
    onClose();
    onAdd(names);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Paste a lineup"
      message="Put each name on its own line."
    >
      <LineupForm {...draftProps} onAdd={addNames} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: { height: 150, paddingTop: 12, verticalAlign: 'top' },
});
