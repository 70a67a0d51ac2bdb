export function ReminderSynchronizer(): null {
  return null;
}
