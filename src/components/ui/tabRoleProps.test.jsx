import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderScreen } from '../../../tests/support/renderApp';
import { ChipTabs } from './ChipTabs';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Lists', 'tab, 3 of 4'],
  ['Shared with me', 'tab, 2 of 2'],
])('gives VoiceOver the role and index of the %s tab', async (name, text) => {
  await renderScreen('Lists');

  expect(screen.getByRole('tab', { name })).toHaveAccessibilityValue({ text });
});

test('does not repeat the role for TalkBack', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  render(<ChipTabs options={[{ value: 'own', label: 'Mine' }]} />);

  expect(screen.getByRole('tab')).not.toHaveAccessibilityValue({ text: /tab/ });
});
