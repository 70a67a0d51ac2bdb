import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { clearMapFilter, selectIsMapFiltered } from '../../store/mapFilter';
import { Button } from '../ui/Button';

export function ClearFilterButton(): ReactNode {
  const dispatch = useAppDispatch();
  const isFiltered = useAppSelector(selectIsMapFiltered);
  if (!isFiltered) return null;

  return (
    <Button
      variant="plain"
      label="Clear"
      onPress={() => dispatch(clearMapFilter())}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  // The touch target overhangs the header, so the sheet keeps its height when the button appears.
  button: { marginVertical: -spacing.sm, marginRight: -spacing.ms },
});
