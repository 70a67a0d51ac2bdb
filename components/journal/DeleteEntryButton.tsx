import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '../../constants/theme';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { TextButton } from '../ui/TextButton';

type Props = { onDelete(): Promise<void> };

export function DeleteEntryButton({ onDelete }: Props): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <TextButton
        label="Delete entry"
        color={colors.dangerText}
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Delete this entry?"
          message="Its text and the notes about each person are deleted for good. The people stay on your map."
          confirmLabel="Delete"
          onConfirm={() => onDelete().then(router.back)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', marginTop: 'auto' },
});
