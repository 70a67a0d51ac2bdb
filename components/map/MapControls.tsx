import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { MapSearch } from '../recall/MapSearch';
import { IconButton } from '../ui/IconButton';
import { MapGuidance } from './MapGuidance';
import { MapScrim } from './MapScrim';
import { MeasuredView } from './MeasuredView';

type Props = {
  /** Without matches, only the search and "Add person" are shown. */
  hasMatches: boolean;
  shownCount: number;
  onFitPress(): void;
  onLayoutPress(): unknown;
  onHeightChange(height: number): void;
};

export function MapControls({
  hasMatches,
  shownCount,
  onFitPress,
  onLayoutPress,
  onHeightChange,
}: Props): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.ms) + spacing.xs;
  return (
    <MeasuredView
      testID="map-controls"
      onSizeChange={({ height }) => onHeightChange(height)}
      style={[styles.controls, { paddingBottom }]}
    >
      <MapScrim edge="bottom" />
      {hasMatches && (
        <>
          <IconButton
            variant="raised"
            icon="sparkles-outline"
            label="Tidy up"
            isDisabled={shownCount < 2}
            onPress={onLayoutPress}
            style={styles.layoutButton}
          />
          <View style={styles.row}>
            <View style={styles.guidance}>
              <MapGuidance shownCount={shownCount} onLayoutPress={onLayoutPress} />
            </View>
            <IconButton
              variant="raised"
              icon="scan-outline"
              label="Fit to screen"
              isDisabled={shownCount === 0}
              onPress={onFitPress}
            />
          </View>
        </>
      )}
      <View style={styles.row}>
        <MapSearch />
        <IconButton
          variant="primary"
          icon="add"
          label="Add person"
          onPress={() => router.push('/person/new')}
        />
      </View>
    </MeasuredView>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
  layoutButton: { alignSelf: 'flex-end' },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, pointerEvents: 'box-none' },
  guidance: { flex: 1, pointerEvents: 'box-none' },
});
