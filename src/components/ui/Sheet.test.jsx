import { render, screen } from '@testing-library/react-native';
import { Sheet } from './Sheet';
import { SheetProvider } from './SheetProvider';

// Replaces the library's mock with the source that Metro resolves.
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/src'));

// The library warns that Jest has no native views, and causes the known warning of docs/phone-builds.md.
jest.spyOn(console, 'warn').mockImplementation();

// Jest sends no layout events, so the opening animation never starts.
test('removes a sheet that closes before its opening animation starts', async () => {
  render(<Sheet isOpen title="Sort" />, { wrapper: SheetProvider });
  await screen.findByText('Sort');

  screen.rerender(<Sheet isOpen={false} title="Sort" />);

  expect(
    screen.queryByText('Sort', { includeHiddenElements: true }),
  ).not.toBeOnTheScreen();
});
