import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { Size } from '../../domain/types';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useListPositionsQuery } from '../../store/positionApi';
import { selectPeople } from '../../store/selectors';
import { QueryFallback } from '../ui/QueryFallback';
import { Screen } from '../ui/Screen';
import { EmptyMap } from './EmptyMap';
import { MapView } from './MapView';

export function MapScreen(): ReactNode {
  const hasPeople = useFocusedSelector((state) => selectPeople(state).length > 0);
  const positionsQuery = useListPositionsQuery();
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A hidden screen can report an empty layout, and an `Svg` without an area crashes.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  function renderContent(): ReactNode {
    if (!hasPeople) return <EmptyMap />;
    if (!positionsQuery.data) return <QueryFallback query={positionsQuery} />;
    return size && <MapView size={size} />;
  }

  return (
    <Screen>
      <View testID="map-screen" onLayout={handleLayout} style={styles.content}>
        {renderContent()}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, overflow: 'hidden' },
});
