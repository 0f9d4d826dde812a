import { fireEvent, render, screen } from '@testing-library/react-native';
import { pressButton, renderScreen } from '../../../tests/support/renderApp';
import { showToast } from '../../overlays/toast';
import { Sheet } from './Sheet';
import { SheetProvider } from './SheetProvider';

// The library's mock renders a sheet inside its screen. This adds the library's portal to it.
jest.mock('@gorhom/bottom-sheet', () => {
  const libraryMock = require('@gorhom/bottom-sheet/mock');
  const { Portal, PortalProvider } = require('@gorhom/portal');
  class BottomSheetModal extends libraryMock.BottomSheetModal {
    render() {
      const Container = this.props.containerComponent;
      return (
        <Portal>
          <Container>{this.props.children}</Container>
        </Portal>
      );
    }
  }
  return {
    ...libraryMock,
    BottomSheetModal,
    BottomSheetModalProvider: PortalProvider,
  };
});

/** Testing Library combines the rules of both platforms, but TalkBack ignores `accessibilityViewIsModal`. */
function isHiddenFromTalkBack(element) {
  return (
    element !== null &&
    (element.props.importantForAccessibility === 'no-hide-descendants' ||
      isHiddenFromTalkBack(element.parent))
  );
}

function getHiddenText(text) {
  return screen.getByText(text, { includeHiddenElements: true });
}

async function openAddSheet() {
  await renderScreen('Tabs');
  await pressButton('Add');
  await screen.findByText('What are you adding?');
}

function StackedSheets({ isUpperOpen }) {
  return (
    <SheetProvider>
      <Sheet isOpen title="Lower" />
      <Sheet isOpen={isUpperOpen} title="Upper" />
    </SheetProvider>
  );
}

test('hides the screen behind a sheet from TalkBack', async () => {
  await openAddSheet();

  expect(isHiddenFromTalkBack(getHiddenText('Feed'))).toBe(true);
});

test('exposes the screen again after the sheet closes', async () => {
  await openAddSheet();

  fireEvent(screen.getByText('What are you adding?'), 'accessibilityEscape');

  expect(await screen.findByRole('tab', { name: 'Feed' })).toBeOnTheScreen();
});

test('exposes a toast while a sheet is open', async () => {
  await openAddSheet();

  showToast('Removed Blue', { label: 'Undo' });

  expect(await screen.findByText('Undo')).toBeOnTheScreen();
});

test('exposes the upper of two sheets', async () => {
  render(<StackedSheets isUpperOpen />);

  expect(await screen.findByText('Upper')).toBeOnTheScreen();
});

test('hides the lower of two sheets from TalkBack', async () => {
  render(<StackedSheets isUpperOpen />);
  await screen.findByText('Upper');

  expect(isHiddenFromTalkBack(getHiddenText('Lower'))).toBe(true);
});

test('exposes the lower sheet again after the upper sheet closes', async () => {
  render(<StackedSheets isUpperOpen />);
  await screen.findByText('Upper');

  screen.rerender(<StackedSheets isUpperOpen={false} />);

  expect(await screen.findByText('Lower')).toBeOnTheScreen();
});
