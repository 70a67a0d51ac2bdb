import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { closenessStyles, radii, spacing } from '../../constants/theme';
import { CLOSENESS_LEVELS } from '../../domain/types';
import { AppText } from '../ui/AppText';

/** The diameter of a legend dot, as a multiple of the radius of its dot on the map. */
const DIAMETER_RATIO = 0.85;

export function MapLegend(): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label="Dots go from small and grey for distant people to large and green for close ones"
      style={styles.legend}
    >
      <AppText variant="caption" maxFontSizeMultiplier={1.4}>
        Distant
      </AppText>
      {CLOSENESS_LEVELS.map((closeness) => {
        const { fill, radius } = closenessStyles[closeness];
        const diameter = Math.round(radius * DIAMETER_RATIO);
        return (
          <View
            key={closeness}
            style={[styles.dot, { width: diameter, height: diameter, backgroundColor: fill }]}
          />
        );
      })}
      <AppText variant="caption" maxFontSizeMultiplier={1.4}>
        Close
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    padding: spacing.xs,
    pointerEvents: 'none',
  },
  dot: { borderRadius: radii.pill },
});
