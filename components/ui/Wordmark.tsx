import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Logo } from './Logo';

type Props = { logoSize: number; tagline: string };

/** The logo above the app's name. */
export function Wordmark({ logoSize, tagline }: Props): ReactNode {
  return (
    <View>
      <View style={styles.logo}>
        <Logo size={logoSize} />
      </View>
      <AppText variant="display" role="heading" align="center" style={styles.name}>
        Kithmap
      </AppText>
      <AppText variant="subtitle" align="center">
        {tagline}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { alignItems: 'center', marginBottom: spacing.md },
  name: { fontSize: 46, lineHeight: 58 },
});
