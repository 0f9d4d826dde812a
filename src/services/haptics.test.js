import { trigger } from 'react-native-haptic-feedback';
import { createHaptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['playSelection', 'selection'],
  ['playImpact', 'impactMedium'],
])('%s triggers the feedback type %s', (methodName, expectedType) => {
  createHaptics()[methodName]();

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
