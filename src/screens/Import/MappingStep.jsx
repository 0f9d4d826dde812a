import { ErrorText } from '../../components/form/ErrorText';
import { FormField } from '../../components/form/FormField';
import { PageHeading } from '../../components/layout/PageHeading';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { RowGroup } from '../../components/ui/RowGroup';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { joinWords } from '../../lib/format';
import { FIELD_LABELS } from '../../lib/imports';
import { LIST_KIND_LABELS } from '../../lib/lists';
import { ColumnRow } from './ColumnRow';
import { StepButton } from './StepButton';

const KIND_OPTIONS = ['album', 'song', 'artist', 'concert'].map(value => ({
  value,
  label: LIST_KIND_LABELS[value],
}));

function describeMissingFields(missingFields, mapping) {
  const labels = missingFields
    .filter(field => !mapping.includes(field))
    .map(field => `“${FIELD_LABELS[field]}”`);
  return labels.length > 0 ? `Choose a column for ${joinWords(labels)}.` : null;
}

export function MappingStep({ flow }) {
  const { columns, fields, missingFields } = flow.preview;
  const { kind, mapping } = flow.columnOptions;

  // A change of kind resets the mapping.
  function selectKind(selectedKind) {
    if (selectedKind !== kind) {
      flow.changeKind(selectedKind);
    }
  }

  return (
    <Screen
      footer={
        <>
          <ErrorText
            align="center"
            message={describeMissingFields(missingFields, mapping)}
          />
          <StepButton
            flow={flow}
            label="Continue"
            onPress={flow.submitMapping}
          />
        </>
      }
    >
      <ScreenScrollView>
        <PageHeading
          overline={flow.file.name}
          title="Match the columns"
          description="We filled these in from the column names. Change any that are wrong."
        />
        <FormField label="This file lists">
          <SegmentedControl
            label="This file lists"
            options={KIND_OPTIONS}
            value={kind}
            onChange={selectKind}
          />
        </FormField>
        <FormField label="Columns">
          <RowGroup>
            {columns.map((column, index) => (
              <ColumnRow
                key={index}
                name={column.name || `Column ${index + 1}`}
                sampleValues={column.sampleValues}
                fields={fields}
                value={mapping[index]}
                onChange={field => flow.mapColumn(index, field)}
              />
            ))}
          </RowGroup>
        </FormField>
      </ScreenScrollView>
    </Screen>
  );
}
