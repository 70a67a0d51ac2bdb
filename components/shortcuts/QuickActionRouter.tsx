export function QuickActionRouter(): null {
  return null;
}
