import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { colors } from '../../constants/theme';
import { pickStyles } from './pickStyles';

type Props = { onPress(): void; isDimmed?: boolean };

export function Backdrop({ onPress, isDimmed = true }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label="Dismiss"
      onPress={() => onPress()}
      style={pickStyles(styles, 'backdrop', { dimmed: isDimmed })}
    />
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0 },
  dimmed: { backgroundColor: colors.backdrop },
});
