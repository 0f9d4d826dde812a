import { getErrorMessage } from './errorMessages';
import { MAX_CSV_MEGABYTES, MAX_JSON_MEGABYTES } from './imports';

const SAVE_AS_CSV =
  'Open it in your spreadsheet app, save it as “CSV UTF-8” and choose that file.';

const ERROR_MESSAGES = {
  empty_file: 'This file has no rows. Export it again and choose the new file.',
  invalid_backup:
    'This Earmark backup is damaged or cut short. Download it again and choose the new file.',
  link_expired: 'That download link has expired. Start the download again.',
  missing_header:
    'No row names the columns. Add one at the top, like “Artist, Album, Rating”, and choose the file again.',
  not_utf8: `This file isn't UTF-8 text. ${SAVE_AS_CSV}`,
  options_required:
    'This file needs an answer from you first. Go back and choose it again.',
  payload_too_large: `This file is too large. The limit is ${MAX_CSV_MEGABYTES} MB, or ${MAX_JSON_MEGABYTES} MB for an Earmark backup. Split it and import the parts one at a time.`,
  rate_limited: "You've reached the limit for this hour. Try again later.",
  spreadsheet_file: `This is a spreadsheet workbook. ${SAVE_AS_CSV}`,
  too_many_columns:
    "This file has more than 100 columns. Delete the ones you don't need and choose it again.",
  too_many_rows:
    'This file has too many rows. Split it into files of up to 30,000 and import them one at a time.',
  unsupported_file:
    "This JSON file isn't an Earmark backup. Export your history as CSV and choose that file.",
  unsupported_version:
    'This backup is from a newer Earmark. Import the CSV files of the same export instead.',
  zip_file:
    'This is a zip archive. Open it in your Files app to unpack it, then import the files one at a time.',
};

export const DATE_ORDER_LABELS = {
  day_first: 'Day, then month',
  month_first: 'Month, then day',
  year_first: 'Year, month, then day',
};

export const NOTICE_MESSAGES = {
  cancelled_show: 'The show was cancelled',
  cities_shortened:
    'Only the city is kept from each location, without its state or country',
  column_ignored: 'This column is left out',
  comment_on_other_post: "Comments on other people's posts aren't posted again",
  conflicting_value:
    'This differs from an earlier row of the same show, which wins',
  duplicate_list_entry: "It's in the list twice",
  end_date_ignored:
    'The end date is left out. The show is filed under its first day',
  existing_row_differs:
    "It's already in your history without these details, so they're left out",
  extra_cells:
    'It has more cells than columns, often from a comma outside quotes',
  festival_inferred: "From its name, it's filed as a festival",
  future_date: "The date is in the future, so it's left out",
  incomplete_row: 'The last row is short, so the file may have been cut off',
  invalid_date: "We couldn't read the date, so it's left out",
  invalid_kind: "We couldn't tell what kind of thing this is",
  invalid_rating: "We couldn't read the rating, so it's left out",
  invalid_show_date: "We couldn't read the show's date",
  invalid_visibility: "We couldn't tell who may see it, so it's private",
  invalid_year: "We couldn't read the year, so it's left out",
  list_full: 'The list is full',
  merged_row: 'Same date and venue as an earlier row, so they make one show',
  missed_show: "The file says you didn't go",
  missing_date: 'The show has no date',
  missing_performer: 'The show has no performer or event name',
  missing_title: 'It has no title',
  missing_venue: 'The show has no venue',
  performers_in_notes: "Performers past the first 20 go in the show's notes",
  ratings_rounded:
    'Ratings like this one are rounded to a whole number out of 10',
  repeated_row: 'Same as an earlier row, so it counts as another listen',
  rescheduled_show: 'The show was rescheduled',
  rows_in_cell:
    'This text seems to hold other rows. Check it for a stray quotation mark',
  text_shortened: 'This text is too long, so its end is cut off',
  unknown_concert: "This show isn't in your diary. Import concerts.csv first",
  unknown_status:
    "We don't know this status, so it counts as a show you went to",
  upcoming_show: "The show hasn't happened yet",
};

/** Returns the text that users see for a failed import or export. */
export function getFileErrorMessage(error) {
  if (error.code === 'malformed_csv') {
    return `Row ${error.rowNumber} has a quotation mark that is misplaced or never closed. Fix it and choose the file again.`;
  }
  return ERROR_MESSAGES[error.code] ?? getErrorMessage(error);
}
