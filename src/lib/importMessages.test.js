import { getErrorMessage } from './errorMessages';
import { getFileErrorMessage } from './importMessages';

test.each([
  'empty_file',
  'invalid_backup',
  'link_expired',
  'malformed_csv',
  'missing_header',
  'not_utf8',
  'options_required',
  'payload_too_large',
  'rate_limited',
  'spreadsheet_file',
  'too_many_columns',
  'too_many_rows',
  'unsupported_file',
  'unsupported_version',
  'zip_file',
])('has a specific message for the error %s', code => {
  expect(getFileErrorMessage({ code })).not.toBe(getErrorMessage({ code }));
});
