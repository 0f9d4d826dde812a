import { fireEvent, render, screen } from '@testing-library/react-native';
import { pressButton, renderScreen } from '../../../tests/support/renderApp';
import { showToast } from '../../overlays/toast';
import { Sheet } from './Sheet';
import { SheetProvider } from './SheetProvider';

// The library's mock renders a sheet inside its screen. This adds the library's portal to it.
// A closed sheet stays in the portal, as it does when its closing animation is interrupted.
jest.mock('@gorhom/bottom-sheet', () => {
  const libraryMock = require('@gorhom/bottom-sheet/mock');
  const { Portal, PortalProvider } = require('@gorhom/portal');
  class BottomSheetModal extends libraryMock.BottomSheetModal {
    render() {
      const Container = this.props.containerComponent;
      return (
        <Portal handleOnUnmount={() => {}}>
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

/** Testing Library combines the rules of both platforms, but each platform reads only its own prop. */
function hasAncestorWithProp(element, propName, value) {
  return (
    element !== null &&
    (element.props[propName] === value ||
      hasAncestorWithProp(element.parent, propName, value))
  );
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

async function renderStackedSheets() {
  render(<StackedSheets isUpperOpen />);
  await screen.findByText('Upper');
}

function getExposedTitles() {
  return screen.getAllByRole('heading').map(heading => heading.props.children);
}

test.each([
  ['TalkBack', 'importantForAccessibility', 'no-hide-descendants'],
  ['VoiceOver', 'accessibilityElementsHidden', true],
])('hides the screen behind a sheet from %s', async (_, propName, value) => {
  await openAddSheet();

  const tabLabel = screen.getByText('Feed', { includeHiddenElements: true });

  expect(hasAncestorWithProp(tabLabel, propName, value)).toBe(true);
});

test('exposes the screen before the closing animation ends', async () => {
  await openAddSheet();

  fireEvent(screen.getByText('What are you adding?'), 'accessibilityEscape');

  expect(await screen.findByRole('tab', { name: 'Feed' })).toBeOnTheScreen();
});

test('exposes a toast while a sheet is open', async () => {
  await openAddSheet();

  showToast('Removed Blue', { label: 'Undo' });

  expect(await screen.findByText('Undo')).toBeOnTheScreen();
});

test('exposes only the upper of two sheets', async () => {
  await renderStackedSheets();

  expect(getExposedTitles()).toEqual(['Upper']);
});

test('exposes only the lower sheet after the upper sheet closes', async () => {
  await renderStackedSheets();

  screen.rerender(<StackedSheets isUpperOpen={false} />);

  expect(getExposedTitles()).toEqual(['Lower']);
});
