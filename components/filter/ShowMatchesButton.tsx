import type { ReactNode } from 'react';

import { formatPersonCount } from '../../domain/formatting';
import { useAppSelector } from '../../store/hooks';
import { selectMapFilterResult } from '../../store/mapFilter';
import { Button } from '../ui/Button';

type Props = { onPress(): void };

export function ShowMatchesButton({ onPress }: Props): ReactNode {
  const { matchedCount } = useAppSelector(selectMapFilterResult);
  return <Button label={`Show ${formatPersonCount(matchedCount)}`} onPress={onPress} />;
}
