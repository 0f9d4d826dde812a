import { screen } from '@testing-library/react-native';
import {
  buildPageResponse,
  buildProblemResponse,
  buildResponse,
  createDeferredHandler,
} from '../../../tests/support/createFakeApi';
import { buildLog } from '../../../tests/support/fixtures';
import {
  fillField,
  navigateTo,
  pressButton,
  renderScreen,
  restartApp,
  setConnected,
} from '../../../tests/support/renderApp';
import { buildComment } from '../../../tests/support/socialFixtures';

const FIELD_LABEL = 'Add a comment';

const postKey = { type: 'log', id: buildLog().id };

function renderComments({
  onRead = () => buildPageResponse([]),
  onCreate = () => buildResponse(buildComment()),
} = {}) {
  return renderScreen('Comments', {
    params: { postKey },
    handlers: {
      [`GET /logs/${postKey.id}/comments`]: onRead,
      [`POST /logs/${postKey.id}/comments`]: onCreate,
    },
  });
}

async function sendComment(text) {
  await fillField(FIELD_LABEL, text);
  await pressButton('Send comment');
}

test('keeps only the text that was typed during a send', async () => {
  const { handleRequest, sendResponse } = createDeferredHandler();
  await renderComments({ onCreate: handleRequest });
  await sendComment('First.');
  await fillField(FIELD_LABEL, 'First. Second');

  await sendResponse(buildResponse(buildComment({ text: 'First.' })));

  expect(await screen.findByDisplayValue('Second')).toBeOnTheScreen();
});

test('clears "Not sent" when the text changes', async () => {
  await renderComments({
    onCreate: () => buildProblemResponse(500, 'internal_error'),
  });
  await sendComment('River!');
  await screen.findByText(/^Not sent/);

  await fillField(FIELD_LABEL, '');

  expect(screen.queryByText(/^Not sent/)).toBeNull();
});

test.each([
  ['restores an unsent', [], 'River!'],
  ['does not restore a discarded', ['Back', 'Discard'], ''],
  ['does not restore a sent', ['Send comment'], ''],
])('%s comment after a restart', async (_outcome, buttonNames, expected) => {
  const services = await renderComments();
  await fillField(FIELD_LABEL, 'River!');
  for (const name of buttonNames) {
    await pressButton(name);
  }

  await restartApp(services);
  await navigateTo('Comments', { postKey });

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue(expected);
});

test('has no composer for a post that became private', async () => {
  await renderComments({
    onRead: () => buildProblemResponse(403, 'private_content'),
  });

  await screen.findByText('This log is private');
  expect(screen.queryByLabelText(FIELD_LABEL)).toBeNull();
});

test('requests notification permission after the first comment only', async () => {
  const { notifications } = await renderComments();

  await sendComment('First.');
  await sendComment('Second.');

  expect(notifications.getRequestCount()).toBe(1);
});

test('says offline that the comments are cached', async () => {
  const services = await renderComments();
  await screen.findByText('No comments yet.');

  await setConnected(services, false);

  expect(await screen.findByText(/Showing what loaded last/)).toBeOnTheScreen();
});

test('does not claim a cache for comments that never loaded', async () => {
  const services = await renderScreen('Tabs');
  await setConnected(services, false);

  await navigateTo('Comments', { postKey });

  await screen.findByText("Comments load when you're back online.");
  expect(screen.queryByText(/Showing what loaded last/)).toBeNull();
});
