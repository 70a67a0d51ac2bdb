import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useBackButton } from '../../hooks/useBackButton';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { InlineSheet, type InlineSheetProps } from '../ui/InlineSheet';
import { useAnnouncement } from '../ui/useAnnouncement';
import { useMapFocusActions } from './useMapFocusActions';

type Props = Omit<InlineSheetProps, 'onClose'> & {
  title: string;
  subtitle: string;
  leading?: ReactNode;
};

/** The frame of the focus and path sheets. Closing it clears the map's focus. */
export function RecallSheet({
  title,
  subtitle,
  leading,
  children,
  ...sheetProps
}: Props): ReactNode {
  const { clearFocus } = useMapFocusActions();
  useBackButton(clearFocus);
  useAnnouncement(`${title}. ${subtitle}`);

  return (
    <InlineSheet onClose={clearFocus} {...sheetProps}>
      <View style={styles.header}>
        {leading}
        <View style={styles.titles}>
          <AppText variant="title" role="heading" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" numberOfLines={2}>
            {subtitle}
          </AppText>
        </View>
        <IconButton icon="close" label="Close" onPress={clearFocus} style={styles.closeButton} />
      </View>
      {children}
    </InlineSheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  titles: { flex: 1 },
  closeButton: { marginHorizontal: -spacing.ms },
});
