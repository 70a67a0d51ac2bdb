import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';
import type { Category } from '../../domain/categories/category';
import { AppText } from '../ui/AppText';
import { ColorSwatch } from '../ui/ColorSwatch';

type Props = { category: Category };

/** The alpha channel of a group's tint, appended to its `#RRGGBB` color. */
const TINT_ALPHA = '24';

/** Decorative: a group's color, or the sign of a tag. */
export function CategoryBadge({ category: { color } }: Props): ReactNode {
  const backgroundColor = color === undefined ? colors.divider : `${color}${TINT_ALPHA}`;
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor }]}>
      {color === undefined ? (
        <AppText variant="bodyStrong" allowFontScaling={false} color={colors.textSecondary}>
          #
        </AppText>
      ) : (
        <ColorSwatch color={color} size={15} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
});
