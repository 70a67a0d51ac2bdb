import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { InlineSheet, type InlineSheetProps } from './InlineSheet';
import { Overlay } from './Overlay';
import { ScrollBody } from './ScrollBody';

type Props = InlineSheetProps & {
  title: string;
  headerAction?: ReactNode;
  /** Pinned below the scrolling body, so that large text cannot push them out of reach. */
  actions?: ReactNode;
  isBackdropDimmed?: boolean;
};

/** A modal sheet. It is open while it is mounted. Text inputs belong in a `Dialog`. */
export function Sheet({
  title,
  headerAction,
  actions,
  isBackdropDimmed,
  children,
  ...sheetProps
}: Props): ReactNode {
  return (
    <Overlay label={title} onClose={sheetProps.onClose}>
      <Backdrop isDimmed={isBackdropDimmed} onPress={sheetProps.onClose} />
      <InlineSheet {...sheetProps}>
        <View style={styles.header}>
          <AppText variant="title" role="heading" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          {headerAction}
        </View>
        <ScrollBody>{children}</ScrollBody>
        {actions && <View style={styles.actions}>{actions}</View>}
      </InlineSheet>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginBottom: -spacing.sm },
  title: { flex: 1 },
  actions: { gap: spacing.sm },
});
