import { joinWords } from '../../lib/format';
import { ErrorText } from './ErrorText';

/** Names the fields with `errors`, which may be off screen. `fieldNames` maps each field to the user's word for it. */
export function ErrorSummary({ errors, fieldNames }) {
  const invalidNames = Object.keys(fieldNames)
    .filter(field => errors[field])
    .map(field => fieldNames[field]);
  return (
    <ErrorText
      align="center"
      message={
        invalidNames.length > 0 && `Check the ${joinWords(invalidNames)}`
      }
    />
  );
}
