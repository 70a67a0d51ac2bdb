import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, groupColors, radii, sizes } from '../../constants/theme';
import type { Category } from '../../domain/categories/category';
import { useSetGroupColorMutation } from '../../store/categoryApi';
import { describeWriteError } from '../ui/describeWriteError';
import { InlineError } from '../ui/InlineError';
import { pickStyles } from '../ui/pickStyles';
import { Section } from '../ui/Section';
import { Touchable } from '../ui/Touchable';

type Props = { group: Category };

/** Stores the chosen color at once. */
export function GroupColorPicker({ group }: Props): ReactNode {
  const [setGroupColor, { error }] = useSetGroupColorMutation();
  const selectedOption = groupColors.find(({ color }) => color === group.color?.toUpperCase());

  return (
    <Section title="Color" hint={selectedOption?.label}>
      <View role="radiogroup" aria-label="Color" style={styles.options}>
        {groupColors.map((option) => (
          <Touchable
            key={option.color}
            role="radio"
            aria-label={option.label}
            aria-checked={option === selectedOption}
            onPress={() => setGroupColor({ id: group.id, color: option.color })}
            style={styles.option}
          >
            <View style={pickStyles(styles, 'outline', { selected: option === selectedOption })}>
              <View style={[styles.swatch, { backgroundColor: option.color }]} />
            </View>
          </Touchable>
        ))}
      </View>
      <InlineError message={describeWriteError(error)} />
    </Section>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap' },
  option: { width: '25%', minHeight: sizes.touchTarget },
  swatch: { height: 34, borderRadius: radii.input },
  outline: {
    padding: 3,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.accent },
});
