import { screen, userEvent } from '@testing-library/react-native';
import { buildLog } from '../../../tests/support/fixtures';
import { navigateTo, renderScreen } from '../../../tests/support/renderApp';
import { Text } from '../../components/ui/Text';

// Every screen and the tab bar render text, so a render of any of them calls this.
jest.mock('../../components/ui/Text', () => ({
  Text: jest.fn(jest.requireActual('../../components/ui/Text').Text),
}));

test('typing a review re-renders nothing outside the editor', async () => {
  const log = buildLog();
  const { item } = log;
  await renderScreen('ItemDetail', {
    params: { itemId: item.id },
    rows: { logs: [log] },
  });
  await screen.findAllByText(item.title);
  const outsideTexts = screen.UNSAFE_getAllByType(Text);
  await navigateTo('LogEditor', { item });
  Text.mockClear();

  await userEvent.type(screen.getByLabelText('Review'), 'Still great');

  const renderedProps = Text.mock.calls.map(([props]) => props);
  const renderedOutside = outsideTexts.filter(text =>
    renderedProps.includes(text.props),
  );
  expect(screen.getByLabelText('Review')).toHaveDisplayValue('Still great');
  expect(renderedOutside.length).toBe(0);
});
