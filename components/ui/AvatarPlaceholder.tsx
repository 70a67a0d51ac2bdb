import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';
import { Icon } from './Icon';

/** Replaces the `Avatar` of a person who is not chosen or created yet. */
export function AvatarPlaceholder(): ReactNode {
  return (
    <View style={styles.placeholder}>
      <Icon name="add" size={20} color={colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accentBorder,
  },
});
