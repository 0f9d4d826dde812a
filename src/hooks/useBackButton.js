import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onPress`, when it is defined, instead of the default action of Android's back button. */
export function useBackButton(onPress) {
  useEffect(() => {
    if (!onPress || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onPress();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onPress]);
}
