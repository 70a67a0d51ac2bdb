import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from './AppText';

type Props = { title: string; subtitle: string };

/** The centered title of a tab. */
export function ScreenTitle({ title, subtitle }: Props): ReactNode {
  return (
    <View style={styles.container}>
      <AppText variant="display" role="heading" align="center">
        {title}
      </AppText>
      <AppText variant="subtitle" align="center">
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingLeft: spacing.xs },
});
