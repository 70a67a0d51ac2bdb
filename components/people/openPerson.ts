import { router } from 'expo-router';
import { Keyboard } from 'react-native';

export function openPerson(personId: string): void {
  Keyboard.dismiss();
  router.push(`/person/${personId}`);
}
