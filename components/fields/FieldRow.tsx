import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatCount } from '../../domain/formatting';
import type { FieldDef } from '../../domain/types';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { FIELD_TYPE_OPTIONS } from './fieldTypeOptions';

type Props = {
  field: FieldDef;
  valueCount: number;
  isFirst: boolean;
  isLast: boolean;
  onPress(): void;
  onMove(offset: -1 | 1): unknown;
};

export function FieldRow({
  field,
  valueCount,
  isFirst,
  isLast,
  onPress,
  onMove,
}: Props): ReactNode {
  const { label, icon } = FIELD_TYPE_OPTIONS[field.type];
  const usage = valueCount === 0 ? 'not used yet' : formatCount(valueCount, 'value');

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <Row
          icon={icon}
          title={field.name}
          subtitle={`${label} · ${usage}`}
          numberOfLines={2}
          trailing={null}
          onPress={onPress}
        />
      </View>
      <IconButton
        icon="arrow-up-outline"
        label={`Move ${field.name} up`}
        isDisabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-down-outline"
        label={`Move ${field.name} down`}
        isDisabled={isLast}
        onPress={() => onMove(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  summary: { flex: 1 },
});
