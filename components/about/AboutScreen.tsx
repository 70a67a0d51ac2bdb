import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { Wordmark } from '../ui/Wordmark';
import { LicensesSection } from './LicensesSection';
import { PrivacySection } from './PrivacySection';

export function AboutScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="About" />
      <ScreenScrollView>
        <View style={styles.identity}>
          <Wordmark logoSize={112} tagline="Kith: the people you know." />
          <AppText variant="caption" align="center">
            Version {Constants.expoConfig?.version}
          </AppText>
        </View>
        <PrivacySection />
        <LicensesSection />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { gap: spacing.sm },
});
