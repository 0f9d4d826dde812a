import { useEffect, useState } from 'react';
import { zReportCreate } from '../api/generated/schemas';
import { getMaxLength } from '../api/limits';
import { useCreateReportMutation } from '../api/reports';
import { FormField } from '../components/form/FormField';
import { SubmitButton } from '../components/form/SubmitButton';
import { TextArea } from '../components/form/TextArea';
import { Chip, ChipGroup } from '../components/ui/Chip';
import { Sheet } from '../components/ui/Sheet';
import { useForm } from '../hooks/useForm';
import { getReasonOptions, REPORT_NOUNS } from '../lib/reports';
import { trimToNull } from '../lib/text';
import { showToast } from './toast';

const MAX_DETAILS_LENGTH = getMaxLength(zReportCreate.shape.details);

const MESSAGES = {
  reason: 'Pick a reason',
  details: `Keep it to ${MAX_DETAILS_LENGTH} characters`,
};

function ReasonField({ subjectType, value, error, onChange }) {
  return (
    <FormField label="What's wrong with it?" error={error}>
      <ChipGroup>
        {getReasonOptions(subjectType).map(option => (
          <Chip
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipGroup>
    </FormField>
  );
}

/** `drafts` maps a subject's id to its unsent values. */
function ReportForm({ subjectType, subjectId, drafts, onReported }) {
  const [createReport] = useCreateReportMutation();
  const form = useForm({
    initialValues: drafts.get(subjectId) ?? { reason: null, details: '' },
    schema: zReportCreate,
    messages: MESSAGES,
    getPayload: ({ reason, details }) => ({
      targetType: subjectType,
      targetId: subjectId,
      reason,
      details: trimToNull(details),
    }),
    async onSubmit(report) {
      await createReport(report).unwrap();
      drafts.delete(subjectId);
      showToast('Report sent. Thank you.');
      onReported();
    },
  });

  useEffect(() => {
    drafts.set(subjectId, form.values);
  }, [drafts, subjectId, form.values]);

  return (
    <>
      <ReasonField
        subjectType={subjectType}
        {...form.getFieldProps('reason')}
      />
      <TextArea
        label="Details (optional)"
        lengthLimit={MAX_DETAILS_LENGTH}
        minHeight={72}
        {...form.getFieldProps('details')}
      />
      <SubmitButton form={form} label="Send report" />
    </>
  );
}

/** `subjectType` is a key of REPORT_NOUNS. */
export function ReportSheet({ isOpen, onClose, subjectType, subjectId }) {
  // A dismissal unmounts the form.
  const [drafts] = useState(() => new Map());
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={`Report this ${REPORT_NOUNS[subjectType]}`}
      message="Only the people who run Earmark see your report."
    >
      <ReportForm
        subjectType={subjectType}
        subjectId={subjectId}
        drafts={drafts}
        onReported={onClose}
      />
    </Sheet>
  );
}
