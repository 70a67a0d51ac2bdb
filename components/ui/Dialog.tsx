import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, shadows, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { Overlay } from './Overlay';
import { ScrollBody } from './ScrollBody';

type Props = { title: string; onClose(): void; actions: ReactNode; children: ReactNode };

/**
 * A centered modal card that stays above the keyboard. It is open while it is mounted. Its inputs
 * take a `defaultValue`, not a `value`; see `Overlay`.
 */
export function Dialog({ title, onClose, actions, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const margins = { marginTop: insets.top + spacing.sm, marginBottom: insets.bottom + spacing.sm };
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Backdrop onPress={onClose} />
        <View style={[styles.card, margins]}>
          <ScrollBody>
            <AppText variant="title" role="heading" numberOfLines={3}>
              {title}
            </AppText>
            {children}
          </ScrollBody>
          <View style={styles.actions}>{actions}</View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center' },
  card: {
    flexShrink: 1,
    gap: 20,
    marginHorizontal: spacing.md,
    padding: 20,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.accentDivider,
    backgroundColor: colors.surface,
    boxShadow: shadows.elevated,
  },
  actions: { gap: spacing.sm },
});
