export function formatInterval(dayCount: number): string {
  return dayCount === 1 ? 'Every day' : `Every ${dayCount} days`;
}
