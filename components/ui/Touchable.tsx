import { NavigationContext } from 'expo-router/react-navigation';
import { use, useRef, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { opacities } from '../../constants/theme';
import { pickStyles } from './pickStyles';

type Props = Omit<PressableProps, 'onPress' | 'style' | 'disabled'> & {
  onPress(): unknown;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

/**
 * The base of every control. A double tap acts once: a press is ignored while the promise that
 * `onPress` returned is pending, and after its screen has started to navigate away.
 */
export function Touchable({ onPress, isDisabled, style, ...pressableProps }: Props): ReactNode {
  const navigation = use(NavigationContext);
  const isPendingRef = useRef(false);

  function handlePress(): void {
    if (isPendingRef.current || navigation?.isFocused() === false) return;
    const result = onPress();
    if (result instanceof Promise) {
      isPendingRef.current = true;
      result.finally(() => {
        isPendingRef.current = false;
      });
    }
  }

  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pickStyles(styles, { pressed, disabled: isDisabled })]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
