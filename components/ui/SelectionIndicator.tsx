import type { ReactNode } from 'react';

import { colors } from '../../constants/theme';
import { Icon } from './Icon';

type Props = { role: 'checkbox' | 'radio'; isSelected: boolean };

export function SelectionIndicator({ role, isSelected }: Props): ReactNode {
  const size = role === 'radio' ? 20 : 26;
  if (!isSelected) return <Icon name="ellipse-outline" size={size} color={colors.textTertiary} />;
  const name = role === 'radio' ? 'radio-button-on' : 'checkmark-circle';
  return <Icon name={name} size={size} color={colors.accent} />;
}
