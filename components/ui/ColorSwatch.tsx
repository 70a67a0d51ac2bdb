import type { ReactNode } from 'react';
import { View } from 'react-native';

type Props = { color: string; size?: number };

/** A group's color. It is a rounded square, so that it is not mistaken for a person's dot. */
export function ColorSwatch({ color, size = 9 }: Props): ReactNode {
  return (
    <View style={{ width: size, height: size, borderRadius: size / 3, backgroundColor: color }} />
  );
}
