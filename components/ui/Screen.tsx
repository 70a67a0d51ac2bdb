import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import { RadialGlow } from './RadialGlow';

type Props = { children?: ReactNode };

/** The root of every screen. Its header and bottom bar apply the safe-area insets. */
export function Screen({ children }: Props): ReactNode {
  return (
    <View style={styles.screen}>
      <View style={styles.background}>
        <RadialGlow color={colors.backgroundHighlight} diameter={900} centerX="50%" centerY="38%" />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  background: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
