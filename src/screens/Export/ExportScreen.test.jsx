import { screen, waitFor } from '@testing-library/react-native';
import { buildResponse } from '../../../tests/support/createFakeApi';
import {
  fillField,
  navigateTo,
  pressButton,
  renderScreen,
} from '../../../tests/support/renderApp';

const LINKS = {
  csvUrl: 'https://earmark.example/exports/csv',
  jsonUrl: 'https://earmark.example/exports/json',
};

test.each([
  ['Download CSV', LINKS.csvUrl],
  ['Download JSON', LINKS.jsonUrl],
])('%s opens %s', async (label, expectedUrl) => {
  const { system } = await renderScreen('Export', {
    handlers: { 'POST /exports': () => buildResponse(LINKS) },
  });

  await pressButton(label);

  await waitFor(() => expect(system.openedUrls).toEqual([expectedUrl]));
});

test('says that an unsynced change would be missing', async () => {
  await renderScreen('NewList');
  await fillField('Title', 'Good rooms');
  await pressButton('Create list');
  await screen.findByText('Add albums');

  await navigateTo('Export');

  expect(
    await screen.findByText(/would be missing 1 unsynced change/),
  ).toBeOnTheScreen();
});
