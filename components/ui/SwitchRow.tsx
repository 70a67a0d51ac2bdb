import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, durations, radii } from '../../constants/theme';
import { pickStyles } from './pickStyles';
import { Row, type RowProps } from './Row';

type Props = Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> & {
  isOn: boolean;
  onChange(isOn: boolean): unknown;
};

const THUMB_TRAVEL = 20;

/** The whole row is the switch, which gives it a full-width touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: Props): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durations.fast }) }],
  }));

  return (
    <Row
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={pickStyles(styles, 'track', { trackOn: isOn })}>
          <Animated.View style={[pickStyles(styles, 'thumb', { thumbOn: isOn }), thumbStyle]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 2, borderRadius: radii.pill, backgroundColor: colors.switchTrack },
  trackOn: { backgroundColor: colors.accentTrack },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.textTertiary },
  thumbOn: { backgroundColor: colors.accent },
});
