import { router } from 'expo-router';

export function openNewConnection(sourceId: string): void {
  router.push({ pathname: '/connection/new', params: { sourceId } });
}
