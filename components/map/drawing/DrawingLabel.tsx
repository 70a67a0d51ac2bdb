import type { ReactNode } from 'react';
import { StyleSheet, Text, View, type TextStyle, type ViewProps } from 'react-native';

import { LABEL_BACKING_COLOR, labelMetrics, nameStyles } from '../../../constants/mapTheme';
import { colors, fonts, radii } from '../../../constants/theme';
import type { Label } from '../../../domain/map/drawing';
import { pickStyles } from '../../ui/pickStyles';

type Props = Omit<ViewProps, 'style'> & { label: Label; textScale: number };

const LINE_HEIGHT_RATIO = 1.19;

function getTextStyle(label: Label): TextStyle {
  switch (label.kind) {
    case 'name':
      return nameStyles[label.emphasis];
    case 'link':
      return {
        fontFamily: fonts.sans,
        color: label.emphasis === 'highlighted' ? colors.accent : colors.textSecondary,
      };
    case 'group':
      return { fontFamily: fonts.sansSemiBold, color: label.color, textTransform: 'uppercase' };
  }
}

/** A name, link pill or group name, confined to the box that was reserved for it. */
export function DrawingLabel({ label, textScale, ...viewProps }: Props): ReactNode {
  const { x: left, y: top, width, height } = label.rect;
  const { fontSize, letterSpacing, paddingX } = labelMetrics[label.kind];
  const boxStyle = pickStyles(styles, 'box', label.kind === 'name' ? label.align : 'center', {
    pill: label.kind === 'link' || (label.kind === 'group' && label.isPill),
    highlightedPill: label.kind === 'link' && label.emphasis === 'highlighted',
  });
  const scaledStyle = {
    fontSize: fontSize * textScale,
    lineHeight: fontSize * LINE_HEIGHT_RATIO * textScale,
    letterSpacing: letterSpacing * textScale,
    paddingHorizontal: label.kind === 'name' ? paddingX * textScale : 0,
  };

  return (
    <View style={[boxStyle, { left, top, width, height }]} {...viewProps}>
      <Text
        // `textScale` already includes the system's font scale.
        allowFontScaling={false}
        numberOfLines={1}
        style={[
          pickStyles(styles, 'text', { backing: label.kind === 'name' && label.hasBacking }),
          getTextStyle(label),
          scaledStyle,
        ]}
      >
        {label.text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute', flexDirection: 'row', alignItems: 'center' },
  start: { justifyContent: 'flex-start' },
  center: { justifyContent: 'center' },
  end: { justifyContent: 'flex-end' },
  pill: {
    paddingHorizontal: 4,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  highlightedPill: { borderColor: colors.accentDivider },
  text: { flexShrink: 1, includeFontPadding: false },
  backing: { borderRadius: 7, overflow: 'hidden', backgroundColor: LABEL_BACKING_COLOR },
});
