import { FormField } from '../../components/form/FormField';
import { Text } from '../../components/ui/Text';

// The no-break space prevents a line from starting with the dot.
const NAME_SEPARATOR = '\u00A0· ';

/** Renders nothing without `names`. */
export function Performers({ names }) {
  if (names.length === 0) {
    return null;
  }
  return (
    <FormField label="Also played">
      <Text variant="rowTitle" selectable>
        {names.join(NAME_SEPARATOR)}
      </Text>
    </FormField>
  );
}
