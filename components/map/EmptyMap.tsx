import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../constants/theme';
import { RestoreBackupButton } from '../backup/RestoreBackupButton';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { Logo } from '../ui/Logo';

/** Below this screen height the logo and title shrink, so that every action stays in sight. */
const MIN_SPACIOUS_HEIGHT = 740;
const LOGO_SIZES = { spacious: 232, compact: 68 };

export function EmptyMap(): ReactNode {
  const isSpacious = useSafeAreaFrame().height >= MIN_SPACIOUS_HEIGHT;
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <EmptyState
        illustration={<Logo size={isSpacious ? LOGO_SIZES.spacious : LOGO_SIZES.compact} />}
        titleVariant={isSpacious ? 'display' : 'title'}
        title={'Your map starts\nwith one person'}
        message="Add the people you know, draw how they connect, and look them up before you meet."
      >
        <Button label="Add your first person" onPress={() => router.push('/person/new')} />
        <Button
          variant="secondary"
          label="Import from Contacts"
          onPress={() => router.push('/import')}
        />
        <RestoreBackupButton />
      </EmptyState>
      <View style={styles.footer}>
        <Icon name="lock-closed-outline" size={14} color={colors.textTertiary} />
        <AppText variant="caption" style={styles.footerText}>
          No account. Everything stays on this phone.
        </AppText>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.md },
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  footerText: { flexShrink: 1 },
});
