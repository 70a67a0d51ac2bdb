import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { closenessStyles, fonts, radii } from '../../constants/theme';
import { getInitials } from '../../domain/names';
import type { Closeness } from '../../domain/types';

type Props = { person: { name: string; closeness: Closeness }; size?: number };

/** The alpha channel of the glow, appended to a `#RRGGBB` color. */
const GLOW_ALPHA = '40';

/** Decorative: the text beside it names the person. */
export function Avatar({ person, size = 40 }: Props): ReactNode {
  const { fill, stroke, text } = closenessStyles[person.closeness];
  const appearance = {
    width: size,
    height: size,
    backgroundColor: fill,
    borderColor: stroke,
    boxShadow: `0 0 ${size / 4}px ${fill}${GLOW_ALPHA}`,
  };
  return (
    <View aria-hidden style={[styles.avatar, appearance]}>
      <Text
        allowFontScaling={false}
        style={[styles.initials, { color: text, fontSize: Math.max(10, size * 0.33) }]}
      >
        {getInitials(person.name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  initials: { fontFamily: fonts.sansSemiBold },
});
