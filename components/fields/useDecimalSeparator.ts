import { useLocales } from 'expo-localization';

export function useDecimalSeparator(): string {
  return useLocales()[0].decimalSeparator ?? '.';
}
