import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { isLocalDate, parseLocalDate, toLocalDate } from '../../domain/dates';
import { formatLongDate } from '../../domain/formatting';
import { useToday } from '../../hooks/useToday';
import { AppText } from '../ui/AppText';
import { DateTimeSheet } from '../ui/DateTimeSheet';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { InlineError } from '../ui/InlineError';
import { pickStyles } from '../ui/pickStyles';
import { Section } from '../ui/Section';
import { fieldStyles } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';

type Props = {
  label: string;
  /** A `LocalDate`, or the empty string for no date. */
  value: string;
  errorMessage?: string | null;
  onChange(value: string): void;
};

export function DateField({ label, value, errorMessage, onChange }: Props): ReactNode {
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasDate = isLocalDate(value);
  const displayText = hasDate ? formatLongDate(value) : 'Choose a date';
  const modifiers = { focused: isPickerOpen, invalid: Boolean(errorMessage) };

  return (
    <Section title={label}>
      <View style={styles.row}>
        <Touchable
          aria-label={`${label}: ${displayText}`}
          onPress={() => setIsPickerOpen(true)}
          style={[pickStyles(fieldStyles, 'field', modifiers), styles.row, styles.flexible]}
        >
          <AppText
            variant="input"
            color={hasDate ? colors.textPrimary : colors.textTertiary}
            style={styles.flexible}
          >
            {displayText}
          </AppText>
          <Icon name="calendar-outline" size={20} color={colors.textTertiary} />
        </Touchable>
        {value !== '' && (
          <IconButton icon="close" label={`Clear ${label}`} onPress={() => onChange('')} />
        )}
      </View>
      <InlineError message={errorMessage} />
      {isPickerOpen && (
        <DateTimeSheet
          mode="date"
          title={label}
          initialValue={parseLocalDate(hasDate ? value : today)}
          onConfirm={(date) => onChange(toLocalDate(date))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  flexible: { flex: 1 },
});
