import type { FieldType } from '../../domain/types';
import type { IconName } from '../ui/Icon';

type FieldTypeOption = { label: string; icon: IconName; exampleName: string };

export const FIELD_TYPE_OPTIONS: Record<FieldType, FieldTypeOption> = {
  text: { label: 'Text', icon: 'text-outline', exampleName: 'Kids' },
  number: { label: 'Number', icon: 'calculator-outline', exampleName: 'Team size' },
  date: { label: 'Date', icon: 'calendar-outline', exampleName: 'Birthday' },
};
