import type { ReactNode } from 'react';
import { Image } from 'react-native';

type Props = { size: number };

export function Logo({ size }: Props): ReactNode {
  return (
    <Image
      aria-hidden
      fadeDuration={0}
      source={require('../../assets/generated/logo.png')}
      style={{ width: size, height: size }}
    />
  );
}
