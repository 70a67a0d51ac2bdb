import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_CONNECTION_LABEL_LENGTH } from '../../constants/limits';
import { spacing } from '../../constants/theme';
import {
  getLabelKey,
  suggestLabels,
  type LabelUsage,
} from '../../domain/connections/labelSuggestions';
import { countCodePoints } from '../../domain/text';
import { Chip } from '../ui/Chip';
import { ChipList } from '../ui/ChipList';
import { TextField } from '../ui/TextField';

type Props = {
  value: string;
  labelUsages: readonly LabelUsage[];
  errorMessage?: string;
  onChangeText(label: string): void;
  /** Receives an empty label if the selected suggestion is pressed. */
  onSuggestionPress(label: string): unknown;
};

export function LabelField({
  value,
  labelUsages,
  onSuggestionPress,
  ...fieldProps
}: Props): ReactNode {
  const valueKey = getLabelKey(value);
  return (
    <View style={styles.field}>
      <TextField
        label="How they connect"
        hint={`${countCodePoints(value.trim())} / ${MAX_CONNECTION_LABEL_LENGTH}`}
        placeholder="Optional"
        autoCapitalize="none"
        enterKeyHint="done"
        value={value}
        {...fieldProps}
      />
      <ChipList>
        {suggestLabels(labelUsages, value).map(({ label, key }) => (
          <Chip
            key={key}
            role="checkbox"
            label={label}
            isSelected={key === valueKey}
            onPress={() => onSuggestionPress(key === valueKey ? '' : label)}
          />
        ))}
      </ChipList>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
