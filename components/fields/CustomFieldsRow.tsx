import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { formatInteger } from '../../domain/formatting';
import { useListFieldDefsQuery } from '../../store/fieldApi';
import { Row } from '../ui/Row';

export function CustomFieldsRow(): ReactNode {
  const { data: fields } = useListFieldDefsQuery();
  return (
    <Row
      icon="list-outline"
      title="Custom fields"
      value={fields && formatInteger(fields.length)}
      onPress={() => router.push('/fields')}
    />
  );
}
