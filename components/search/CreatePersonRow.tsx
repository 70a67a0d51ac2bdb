import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';

type Props = { name: string; isNameInUse: boolean; onPress(): unknown };

export function CreatePersonRow({ name, isNameInUse, onPress }: Props): ReactNode {
  return (
    <Row
      title={`Add “${name}”`}
      subtitle={isNameInUse ? 'As another person with this name' : 'As a new person'}
      numberOfLines={1}
      leading={
        <View style={styles.badge}>
          <Icon name="add" color={colors.accent} />
        </View>
      }
      trailing={null}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  badge: {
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
