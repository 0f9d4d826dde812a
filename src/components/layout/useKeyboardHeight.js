import { useKeyboardState } from 'react-native-keyboard-controller';

/** The window is edge-to-edge on both platforms, so the keyboard covers this much of it. */
export function useKeyboardHeight() {
  return useKeyboardState(state => (state.isVisible ? state.height : 0));
}
