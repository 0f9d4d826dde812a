import { expect } from '@playwright/test';
import {
  answerConcertQuestions,
  chooseFile,
  CONCERT_SPREADSHEET,
  RATINGS_EXPORT,
} from '../support/browser/imports';
import { openScreen } from '../support/browser/openScreen';
import {
  getVisibleText,
  navigateTo,
  tapButton,
  tapControl,
  test,
} from '../support/browser/test';
import { createLog, createUser, getLogs, signInUser } from '../support/testApi';

async function confirmImport(page) {
  await tapButton(page, 'Import');
  await getVisibleText(page, 'Your history is in').waitFor();
}

/** Lets the server finish the next POST /imports, then fails the request. page.route cannot forward a file upload. */
async function dropNextImportResponse(page) {
  const session = await page.context().newCDPSession(page);
  session.on('Fetch.requestPaused', async ({ requestId, request }) => {
    if (request.method !== 'POST') {
      await session.send('Fetch.continueRequest', { requestId });
      return;
    }
    await session.send('Fetch.failRequest', {
      requestId,
      errorReason: 'TimedOut',
    });
    await session.send('Fetch.disable');
  });
  await session.send('Fetch.enable', {
    patterns: [{ urlPattern: '*/api/imports', requestStage: 'Response' }],
  });
}

test('an import appears in the Diary until it is undone', async ({ page }) => {
  await openScreen(page, 'Diary');
  await tapButton(page, 'Import history');
  await chooseFile(page, RATINGS_EXPORT);
  await confirmImport(page);
  await tapButton(page, 'Open Diary');
  await expect(getVisibleText(page, 'Portishead')).toBeVisible();

  await navigateTo(page, 'Import');
  await tapButton(page, 'Undo ratings.csv');
  await tapButton(page, 'Undo import');
  await tapButton(page, 'Back');

  await expect(getVisibleText(page, 'Your diary starts here')).toBeVisible();
});

test('a spreadsheet is imported with its mapping, answers and visibility', async ({
  page,
}) => {
  const user = await openScreen(page, 'Import');
  await chooseFile(page, CONCERT_SPREADSHEET);
  await tapControl(page, 'radio', 'Shows');
  await getVisibleText(page, 'Choose a column for “Venue”').waitFor();
  await tapButton(page, 'Room: Leave out');
  await tapButton(page, 'Venue');
  await tapButton(page, 'Continue');
  await answerConcertQuestions(page);
  await tapButton(page, 'See the preview');
  await tapControl(page, 'radio', 'Private');

  await confirmImport(page);

  expect((await user.get('/concerts')).body.items).toContainEqual(
    expect.objectContaining({
      attendedOn: '2012-10-05',
      experienceRating: 8,
      performers: ['Low'],
      venue: expect.objectContaining({ city: 'Chicago' }),
      visibility: 'private',
    }),
  );
});

test('retrying after a lost response reports the first import', async ({
  page,
}) => {
  const user = await openScreen(page, 'Import');
  await chooseFile(page, RATINGS_EXPORT);
  await dropNextImportResponse(page);
  await tapButton(page, 'Import');
  await getVisibleText(page, 'Your import may have finished').waitFor();

  await tapButton(page, 'Try again');

  await expect(
    getVisibleText(page, 'An earlier try had already added your 2 logs'),
  ).toBeVisible();
  expect(await getLogs(user)).toHaveLength(2);
});

test('a backup keeps its visibility in an account that is private by default', async ({
  page,
}) => {
  const exporter = await createUser();
  await createLog(exporter, 'Aja', { visibility: 'public' });
  const { search } = new URL((await exporter.post('/exports')).body.jsonUrl);
  const backup = await exporter.get(`/exports/json${search}`);
  const user = await createUser();
  await user.patch('/me', { defaultVisibility: 'private' });
  await openScreen(page, 'Import', { user: await signInUser(user.email) });
  await chooseFile(page, {
    name: 'earmark.json',
    text: JSON.stringify(backup.body),
  });

  await confirmImport(page);

  expect(await getLogs(user)).toMatchObject([{ visibility: 'public' }]);
});

test('the preview names a new item that is not among the first rows', async ({
  page,
}) => {
  await openScreen(page, 'Import');
  const matchedRows = 'Joni Mitchell,Blue\n'.repeat(5);
  await chooseFile(page, {
    name: 'albums.csv',
    text: `Artist,Album\n${matchedRows}Duster,Stratosphere (Remastered)\n`,
  });

  await tapButton(page, 'Continue');

  await expect(getVisibleText(page, 'Stratosphere (Remastered)')).toBeVisible();
});
