import { formatPersonCount } from './formatting';

export function formatReminderText(overdueCount: number): string {
  return `${formatPersonCount(overdueCount)} you haven't met in a while`;
}
