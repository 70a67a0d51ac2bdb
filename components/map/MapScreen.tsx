import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Size } from '../../domain/types';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { selectPeople } from '../../store/selectors';
import { Screen } from '../ui/Screen';
import { EmptyMap } from './EmptyMap';
import { MapView } from './MapView';
import { MeasuredView } from './MeasuredView';

export function MapScreen(): ReactNode {
  const hasPeople = useFocusedSelector((state) => selectPeople(state).length > 0);
  const [size, setSize] = useState<Size | null>(null);

  return (
    <Screen>
      <MeasuredView testID="map-screen" onSizeChange={setSize} style={styles.content}>
        {hasPeople ? size && <MapView size={size} /> : <EmptyMap />}
      </MeasuredView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, overflow: 'hidden' },
});
