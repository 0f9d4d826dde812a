import { Fragment, useState } from 'react';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Divider';
import { Section } from './Section';

const ROW_COUNT_INCREMENT = 30;

/** A Section of the first `rows`, with a button that shows more. Renders nothing without rows. */
export function ExpandableSection({
  rows,
  renderRow,
  initialRowCount = 5,
  hasDividers = false,
  ...sectionProps
}) {
  const [rowCount, setRowCount] = useState(initialRowCount);
  if (rows.length === 0) {
    return null;
  }
  return (
    <Section {...sectionProps}>
      {rows.slice(0, rowCount).map((row, index) => (
        // An album can list one song twice, so row ids are not unique.
        <Fragment key={index}>
          {hasDividers && <Divider />}
          {renderRow(row)}
        </Fragment>
      ))}
      {rows.length > rowCount && (
        <Button
          variant="text"
          label="Show more"
          onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
        />
      )}
    </Section>
  );
}
