import { truncateText } from '../lib/text.js';

const MAX_EXCERPT_LENGTH = 100;

/** The reasons for which a row is not imported. Reasons are part of the API and do not change. */
const SKIP_REASONS = [
  'cancelled_show',
  'comment_on_other_post',
  'duplicate_list_entry',
  'extra_cells',
  'invalid_kind',
  'invalid_show_date',
  'list_full',
  'missed_show',
  'missing_date',
  'missing_performer',
  'missing_title',
  'missing_venue',
  'rescheduled_show',
  'unknown_concert',
  'upcoming_show',
];

/** The reasons for which an imported row differs from the file or may have been misread. */
const CHANGE_REASONS = [
  'cities_shortened',
  'column_ignored',
  'conflicting_value',
  'end_date_ignored',
  'existing_row_differs',
  'festival_inferred',
  'future_date',
  'incomplete_row',
  'invalid_date',
  'invalid_rating',
  'invalid_visibility',
  'invalid_year',
  'merged_row',
  'performers_in_notes',
  'ratings_rounded',
  'repeated_row',
  'rows_in_cell',
  'text_shortened',
  'unknown_status',
];

export const NOTICE_REASONS = [...SKIP_REASONS, ...CHANGE_REASONS];

export function createExcerpt(text) {
  return truncateText(text, MAX_EXCERPT_LENGTH);
}

export function createNotice(rowNumber, reason, value) {
  return {
    rowNumber,
    reason,
    value: createExcerpt(value),
    isSkipped: SKIP_REASONS.includes(reason),
  };
}
