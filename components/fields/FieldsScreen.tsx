import { useState, type ReactNode } from 'react';

import { useListFieldDefsQuery } from '../../store/fieldApi';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { FormFooter } from '../ui/FormFooter';
import { QueryFallback } from '../ui/QueryFallback';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { FieldList } from './FieldList';
import { NewFieldDialog } from './NewFieldDialog';

export function FieldsScreen(): ReactNode {
  const query = useListFieldDefsQuery();
  const fields = query.data;
  const [isAdding, setIsAdding] = useState(false);

  return (
    <Screen>
      <ScreenHeader title="Custom fields" />
      <ScreenScrollView>
        {fields === undefined && <QueryFallback query={query} />}
        {fields?.length === 0 && (
          <EmptyState
            icon="list-outline"
            title="Details that matter"
            message="A birthday, the children’s names, how they take their coffee. Add a field once, then fill it in for anyone."
          />
        )}
        {fields !== undefined && fields.length > 0 && <FieldList fields={fields} />}
      </ScreenScrollView>
      <FormFooter>
        <Button icon="add" label="New field" onPress={() => setIsAdding(true)} />
      </FormFooter>
      {isAdding && <NewFieldDialog onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
