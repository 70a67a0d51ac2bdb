import { router } from 'expo-router';

export function openPerson(personId: string): void {
  router.push({ pathname: '/person/[id]', params: { id: personId } });
}
