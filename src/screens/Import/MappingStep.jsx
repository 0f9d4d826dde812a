import { ErrorText } from '../../components/form/ErrorText';
import { FormField } from '../../components/form/FormField';
import { PageHeading } from '../../components/layout/PageHeading';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { LIST_KIND_ICONS } from '../../components/lists/listKindIcons';
import { Chip, ChipGroup } from '../../components/ui/Chip';
import { RowGroup } from '../../components/ui/RowGroup';
import { joinWords } from '../../lib/format';
import { FIELD_LABELS } from '../../lib/imports';
import { LIST_KIND_LABELS } from '../../lib/lists';
import { ColumnRow } from './ColumnRow';
import { StepButton } from './StepButton';

const KINDS = ['album', 'song', 'artist', 'concert'];

function describeMissingFields(missingFields, mapping) {
  const labels = missingFields
    .filter(field => !mapping.includes(field))
    .map(field => `“${FIELD_LABELS[field]}”`);
  return labels.length > 0 ? `Choose a column for ${joinWords(labels)}.` : null;
}

export function MappingStep({ flow }) {
  const { columns, fields, missingFields } = flow.preview;
  const { kind, mapping } = flow.columnOptions;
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
          <ChipGroup>
            {KINDS.map(choice => (
              <Chip
                key={choice}
                icon={LIST_KIND_ICONS[choice]}
                label={LIST_KIND_LABELS[choice]}
                isSelected={choice === kind}
                disabled={choice === kind}
                onPress={() => flow.changeKind(choice)}
              />
            ))}
          </ChipGroup>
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
