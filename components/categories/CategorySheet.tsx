import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { formatCategoryName, type Category } from '../../domain/categories/category';
import { formatNameList } from '../../domain/formatNameList';
import { getFirstName } from '../../domain/names';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { CATEGORY_TEXT } from './categoryText';
import { GroupColorPicker } from './GroupColorPicker';

type Props = {
  category: Category;
  onEditMembers(): void;
  onRename(): void;
  onDelete(): void;
  onClose(): void;
};

export function CategorySheet({
  category,
  onEditMembers,
  onRename,
  onDelete,
  onClose,
}: Props): ReactNode {
  return (
    <Sheet
      title={formatCategoryName(category)}
      headerAction={
        <IconButton icon="close" label="Close" onPress={onClose} style={styles.closeButton} />
      }
      onClose={onClose}
    >
      {category.kind === 'group' && <GroupColorPicker group={category} />}
      <View>
        <Divider />
        <Row
          icon="people-outline"
          aria-label="Choose people"
          title="Choose people"
          subtitle={describeMembers(category)}
          onPress={onEditMembers}
        />
        <Divider />
        <Row icon="create-outline" title="Rename" onPress={onRename} />
        <Divider />
        <Row
          leading={<Icon name="trash-outline" size={20} color={colors.dangerText} />}
          title={`Delete ${CATEGORY_TEXT[category.kind].singular}`}
          trailing={null}
          onPress={onDelete}
        />
      </View>
    </Sheet>
  );
}

function describeMembers({ members }: Category): string {
  if (members.length === 0) return 'No one yet';
  return formatNameList(members.map(({ name }) => getFirstName(name)));
}

const styles = StyleSheet.create({
  closeButton: { marginRight: -spacing.ms },
});
