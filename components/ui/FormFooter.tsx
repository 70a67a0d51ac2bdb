import type { ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { barStyles } from './BottomBar';
import { EdgeFade } from './EdgeFade';

type Props = { children: ReactNode };

/** A column of actions below a `ScreenScrollView`. It slides over the form with the keyboard. */
export function FormFooter({ children }: Props): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.ms);
  return (
    <KeyboardStickyView
      offset={{ opened: paddingBottom - spacing.sm }}
      style={[barStyles.bar, { paddingBottom }]}
    >
      <EdgeFade />
      {children}
    </KeyboardStickyView>
  );
}
