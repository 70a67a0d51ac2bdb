import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { colors } from '../../constants/theme';
import { fieldNameSchema } from '../../domain/fields/fieldNameSchema';
import { formatCount } from '../../domain/formatting';
import type { FieldDef } from '../../domain/types';
import { useDeleteFieldDefMutation, useRenameFieldDefMutation } from '../../store/fieldApi';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { PromptDialog } from '../ui/PromptDialog';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';

type Props = { field: FieldDef; valueCount: number; onClose(): void };

/** Shows the actions for `field`, then the dialog of the chosen one. */
export function FieldEditor({ field, valueCount, onClose }: Props): ReactNode {
  const [mode, setMode] = useState<'menu' | 'rename' | 'delete'>('menu');
  const [renameFieldDef] = useRenameFieldDefMutation();
  const [deleteFieldDef] = useDeleteFieldDefMutation();

  switch (mode) {
    case 'menu':
      return (
        <Sheet
          title={field.name}
          headerAction={<IconButton icon="close" label="Close" onPress={onClose} />}
          onClose={onClose}
        >
          <View>
            <Divider />
            <Row icon="create-outline" title="Rename" onPress={() => setMode('rename')} />
            <Divider />
            <Row
              leading={<Icon name="trash-outline" size={20} color={colors.dangerText} />}
              title="Delete field"
              trailing={null}
              onPress={() => setMode('delete')}
            />
          </View>
        </Sheet>
      );
    case 'rename':
      return (
        <PromptDialog
          title="Rename field"
          label="Name"
          submitLabel="Save"
          initialText={field.name}
          schema={fieldNameSchema}
          onSubmit={(name) => renameFieldDef({ id: field.id, name }).unwrap()}
          onClose={onClose}
        />
      );
    case 'delete':
      return (
        <ConfirmDialog
          title={`Delete “${field.name}”?`}
          message={
            valueCount === 0
              ? 'You haven’t filled in this field for anyone, so no values are lost.'
              : `This also deletes the ${formatCount(valueCount, 'value')} you filled in. It can’t be undone.`
          }
          confirmLabel="Delete field"
          onConfirm={() => deleteFieldDef(field.id).unwrap().then(onClose)}
          onCancel={onClose}
        />
      );
  }
}
