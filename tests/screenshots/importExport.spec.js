import { captureScreen } from '../support/browser/captureScreen';
import {
  answerConcertQuestions,
  chooseFile,
  CONCERT_SPREADSHEET,
  RATINGS_EXPORT,
} from '../support/browser/imports';
import {
  disconnectApi,
  failRequests,
  suspendRequests,
} from '../support/browser/network';
import { openScreen } from '../support/browser/openScreen';
import {
  fillField,
  getVisibleText,
  navigateTo,
  tapButton,
  tapControl,
  test,
} from '../support/browser/test';

test('importing a spreadsheet', async ({ page }) => {
  await openScreen(page, 'Import');
  await chooseFile(page, CONCERT_SPREADSHEET);
  await tapControl(page, 'radio', 'Shows');
  await captureScreen(page, 'import-mapping');
  await tapButton(page, 'Room: Leave out');
  await captureScreen(page, 'import-mapping-field');
  await tapButton(page, 'Venue');
  await tapButton(page, 'Continue');
  await captureScreen(page, 'import-questions');
  await answerConcertQuestions(page);
  await tapButton(page, 'See the preview');
  await captureScreen(page, 'import-preview');
  await getVisibleText(page, 'New to Earmark').evaluate(heading =>
    heading.scrollIntoView({ block: 'center' }),
  );
  await captureScreen(page, 'import-preview-new');
  await getVisibleText(page, '“TBD”').scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-preview-notices');
});

test('finishing, repeating and undoing an import', async ({ page }) => {
  await openScreen(page, 'Import');
  await chooseFile(page, RATINGS_EXPORT);
  await tapButton(page, 'Import');
  await captureScreen(page, 'import-done');
  await tapButton(page, 'Import more or undo');
  await captureScreen(page, 'import-past');
  await chooseFile(page, RATINGS_EXPORT);
  await captureScreen(page, 'import-nothing-new');
  await tapButton(page, 'Back');
  await tapButton(page, 'Undo ratings.csv');
  await captureScreen(page, 'import-undo');
});

test('import instructions', async ({ page }) => {
  await openScreen(page, 'Import');
  await captureScreen(page, 'import');
  await tapButton(page, /^Rate Your Music/);
  await captureScreen(page, 'import-instructions');
});

test('import failures and progress', async ({ page }) => {
  await openScreen(page, 'Import');
  await chooseFile(page, { name: 'Albums.xlsx', text: 'PK\u0003\u0004' });
  await captureScreen(page, 'import-unreadable');
  await chooseFile(page, RATINGS_EXPORT);
  await failRequests(page, '/imports');
  await tapButton(page, 'Import');
  await captureScreen(page, 'import-unconfirmed');
  await suspendRequests(page, '/imports');
  await tapButton(page, 'Try again');
  await captureScreen(page, 'import-progress');
});

test('reading a file', async ({ page }) => {
  await openScreen(page, 'Import');
  await suspendRequests(page, '/imports/preview');
  await chooseFile(page, RATINGS_EXPORT);
  await captureScreen(page, 'import-reading');
});

test('export', async ({ page }) => {
  await openScreen(page, 'Export');
  await captureScreen(page, 'export');
  await disconnectApi(page);
  await navigateTo(page, 'NewList');
  await fillField(page, 'Title', 'Offline list');
  await tapButton(page, 'Create list');
  await tapButton(page, 'Back');
  await tapButton(page, 'Download CSV');
  await captureScreen(page, 'export-unsynced');
});
