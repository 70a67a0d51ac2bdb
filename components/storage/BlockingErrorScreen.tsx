import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '../ui/EmptyState';
import { FormFooter } from '../ui/FormFooter';
import type { IconName } from '../ui/Icon';
import { OverlayHost } from '../ui/OverlayHost';
import { Screen } from '../ui/Screen';
import { ScreenScrollView } from '../ui/ScreenScrollView';

export type ErrorDescription = { icon: IconName; title: string; message: string };

type Props = ErrorDescription & { children: ReactNode };

/** Shows instead of the app, so it hosts its own overlays. */
export function BlockingErrorScreen({ children, ...description }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <OverlayHost>
      <Screen>
        <View style={[styles.body, { paddingTop: insets.top }]}>
          <ScreenScrollView>
            <EmptyState titleVariant="display" {...description} />
          </ScreenScrollView>
        </View>
        <FormFooter>{children}</FormFooter>
      </Screen>
    </OverlayHost>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
