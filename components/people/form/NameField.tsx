import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { MAX_PERSON_NAME_LENGTH } from '../../../constants/limits';
import { spacing } from '../../../constants/theme';
import { getNameKey } from '../../../domain/names';
import { countCodePoints } from '../../../domain/text';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { selectPeopleWithNameKeys } from '../../../store/personNameSelectors';
import { TextField } from '../../ui/TextField';
import { DuplicateNameNotice } from './DuplicateNameNotice';

type Props = {
  ref: Ref<TextInput>;
  personId: string | null;
  name: string;
  errorMessage?: string;
  onChange(name: string): void;
};

const LENGTH_COUNTER_THRESHOLD = 80;

export function NameField({ ref, personId, name, errorMessage, onChange }: Props): ReactNode {
  const typedNameKey = getNameKey(name);
  const duplicate = useFocusedSelector(selectPeopleWithNameKeys).find(
    ({ person, nameKey }) => nameKey === typedNameKey && person.id !== personId,
  );
  const length = countCodePoints(name.trim());

  return (
    <View style={styles.field}>
      <TextField
        ref={ref}
        label="Name"
        hint={
          length > LENGTH_COUNTER_THRESHOLD ? `${length} / ${MAX_PERSON_NAME_LENGTH}` : undefined
        }
        autoFocus={name === ''}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        value={name}
        errorMessage={errorMessage}
        onChangeText={onChange}
      />
      {duplicate && <DuplicateNameNotice person={duplicate.person} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
