import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

type Props = { isDisabled: boolean; onSave(): unknown; onSaveAndContinue?(): unknown };

export function SaveButtons({ isDisabled, onSave, onSaveAndContinue }: Props): ReactNode {
  return (
    <ButtonRow>
      {onSaveAndContinue && (
        <Button
          variant="secondary"
          label="Save and add another"
          isDisabled={isDisabled}
          onPress={onSaveAndContinue}
          style={styles.continueButton}
        />
      )}
      <Button label="Save" isDisabled={isDisabled} onPress={onSave} style={styles.saveButton} />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  continueButton: { flexGrow: 1, flexShrink: 1 },
  saveButton: { flexGrow: 3 },
});
