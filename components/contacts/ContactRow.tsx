import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';
import type { ListedContact } from '../../domain/contacts/contactList';
import { getInitials } from '../../domain/names';
import { AppText } from '../ui/AppText';
import { pickStyles } from '../ui/pickStyles';
import { Row } from '../ui/Row';
import { SelectionIndicator } from '../ui/SelectionIndicator';

type Props = {
  contact: ListedContact;
  isImported: boolean;
  isSelected: boolean;
  onSelectionChange(contactIds: string[], isSelected: boolean): void;
};

const AVATAR_SIZE = 40;

function describeContact({ company, identity }: ListedContact): string {
  return [company, identity.phone ?? identity.email]
    .filter((detail) => detail !== null && detail !== identity.name)
    .join(' · ');
}

export function ContactRow({
  contact,
  isImported,
  isSelected,
  onSelectionChange,
}: Props): ReactNode {
  const isChecked = isSelected && !isImported;
  const rowProps = {
    title: contact.identity.name,
    subtitle: describeContact(contact),
    numberOfLines: 1,
    leading: (
      <View aria-hidden style={pickStyles(styles, 'avatar', { checked: isChecked })}>
        <AppText
          variant="captionStrong"
          allowFontScaling={false}
          color={isChecked ? colors.accent : colors.textSecondary}
        >
          {getInitials(contact.identity.name)}
        </AppText>
      </View>
    ),
  };
  if (isImported) return <Row value="Already added" {...rowProps} />;

  return (
    <Row
      role="checkbox"
      aria-checked={isChecked}
      trailing={<SelectionIndicator role="checkbox" isSelected={isChecked} />}
      onPress={() => onSelectionChange([contact.id], !isChecked)}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accentFill },
});
