import { FormField } from '../../components/form/FormField';
import { Text } from '../../components/ui/Text';
import { joinDetails } from '../../lib/format';

/** Renders nothing without `names`. */
export function Performers({ names }) {
  if (names.length === 0) {
    return null;
  }
  return (
    <FormField label="Also played">
      <Text variant="rowTitle" selectable>
        {joinDetails(...names)}
      </Text>
    </FormField>
  );
}
