import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** "09:32", "Yesterday", "Tuesday", "28 Apr" or "28 Apr 2024", by the distance from `now`. */
export function formatModifiedTime(updatedAt: string, now = new Date()): string {
  const dayCount = differenceInCalendarDays(now, updatedAt);
  if (dayCount === 0) return format(updatedAt, 'HH:mm');
  if (dayCount === 1) return 'Yesterday';
  if (dayCount > 1 && dayCount < 7) return format(updatedAt, 'EEEE');
  return format(updatedAt, isSameYear(now, updatedAt) ? 'd MMM' : 'd MMM yyyy');
}
