import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { pickStyles } from './pickStyles';

type Props = Pick<AppTextInputProps, 'ref' | 'autoFocus' | 'onSubmitEditing'> & {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText(value: string): void;
};

export function SearchField(props: Props): ReactNode {
  const { placeholder, value, onChangeText } = props;
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={pickStyles(searchFieldStyles, 'field', { focused: isFocused })}>
      <Icon name="search-outline" size={20} color={colors.textTertiary} />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={searchFieldStyles.input}
        {...props}
      />
      {value !== '' && (
        <IconButton icon="close-circle" label="Clear search" onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

export const searchFieldStyles = StyleSheet.create({
  field: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  focused: { borderColor: colors.accent },
  input: { flex: 1, alignSelf: 'stretch' },
});
