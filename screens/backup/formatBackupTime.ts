import { formatDate } from '../../domain/time';

/** "Jan 3, 2027 at 6:05 PM": the time tells apart backups made on one day. */
export function formatBackupTime(timestamp: string): string {
  const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
  return `${formatDate(timestamp)} at ${timeFormat.format(new Date(timestamp))}`;
}
