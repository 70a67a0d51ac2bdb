import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { colors, sizes } from '../../constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: string };

/** Decorative: the control that contains it carries the accessibility label. */
export function Icon({ name, size = sizes.icon, color = colors.textSecondary }: Props): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}
