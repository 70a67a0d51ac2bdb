import type { ReactNode } from 'react';

import { Row, type RowProps } from './Row';
import { SelectionIndicator } from './SelectionIndicator';

type Props = Pick<RowProps, 'title' | 'subtitle' | 'value'> & {
  isSelected: boolean;
  onPress(): unknown;
};

export function RadioRow({ isSelected, ...rowProps }: Props): ReactNode {
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      leading={<SelectionIndicator role="radio" isSelected={isSelected} />}
      trailing={null}
      {...rowProps}
    />
  );
}
