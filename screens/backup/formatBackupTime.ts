import { formatDate } from '../../domain/time';

const NO_BREAK_SPACE = '\u00A0';

/** "Jan 3, 2027 at 6:05 PM": the time distinguishes backups made on one day. */
export function formatBackupTime(timestamp: string): string {
  const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
  const time = `at ${timeFormat.format(new Date(timestamp))}`;
  return `${formatDate(timestamp)} ${time.replaceAll(' ', NO_BREAK_SPACE)}`;
}
