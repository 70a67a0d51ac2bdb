import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useIsScreenFocused } from './useIsScreenFocused';

/** Handles Android's back button while the caller is mounted on the focused screen. */
export function useBackButton(onPress: () => void): void {
  const isScreenFocused = useIsScreenFocused();
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isScreenFocused) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isScreenFocused]);
}
