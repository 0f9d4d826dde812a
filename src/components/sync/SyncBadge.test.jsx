import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildProblemResponse } from '../../../tests/support/createFakeApi';
import { buildItem } from '../../../tests/support/fixtures';
import {
  navigateTo,
  pressButton,
  renderScreen,
} from '../../../tests/support/renderApp';

describe('the row of a refused log', () => {
  let createLog;
  let row;

  function getActionLabels() {
    return row.props.accessibilityActions?.map(action => action.label);
  }

  beforeEach(async () => {
    // A retry gets no response, so the log stays pending.
    createLog = jest
      .fn(() => new Promise(() => {}))
      .mockReturnValueOnce(buildProblemResponse(422, 'future_date'));
    await renderScreen('Diary', { handlers: { 'POST /logs': createLog } });
    await navigateTo('LogEditor', { item: buildItem() });
    await pressButton('Save log');
    row = await screen.findByRole('button', { name: /Not saved/ });
  });

  test('offers Retry as an accessibility action', async () => {
    await waitFor(() => expect(getActionLabels()).toEqual(['Retry']));
  });

  test('resends the log from the action', async () => {
    await waitFor(() => expect(getActionLabels()).toHaveLength(1));

    fireEvent(row, 'accessibilityAction');

    await waitFor(() => expect(createLog).toHaveBeenCalledTimes(2));
  });

  test('removes the action after a retry', async () => {
    fireEvent.press(screen.getByText('Not saved · Retry'));

    await waitFor(() => expect(getActionLabels()).toEqual([]));
  });
});
