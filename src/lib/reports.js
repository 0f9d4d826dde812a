import { POST_NOUNS } from './posts';

/** The user's word for each ReportTargetType. */
export const REPORT_NOUNS = {
  ...POST_NOUNS,
  comment: 'comment',
  user: 'profile',
  venue: 'venue',
  item: 'item',
};

const REASON_LABELS = {
  incorrect: 'Wrong details',
  impersonation: 'Impersonation',
  spam: 'Spam',
  harassment: 'Harassment',
  hate: 'Hate speech',
  sexual: 'Sexual content',
  violence: 'Violence',
  other: 'Something else',
};

/** A reason that is absent here applies to every subject type. */
const SUBJECT_TYPES_BY_REASON = {
  incorrect: ['venue', 'item'],
  impersonation: ['user'],
};

/** Returns `{ value, label }` for each reason that applies to `subjectType`. */
export function getReasonOptions(subjectType) {
  return Object.entries(REASON_LABELS)
    .filter(
      ([reason]) =>
        SUBJECT_TYPES_BY_REASON[reason]?.includes(subjectType) ?? true,
    )
    .map(([value, label]) => ({ value, label }));
}
