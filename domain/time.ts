/** ISO 8601 in UTC, which sorts chronologically as text. */
export function getTimestamp(): string {
  return new Date().toISOString();
}

export function createTimestamps(): { createdAt: string; updatedAt: string } {
  const timestamp = getTimestamp();
  return { createdAt: timestamp, updatedAt: timestamp };
}

let dateFormat: Intl.DateTimeFormat | undefined;

/** Formats in the device's locale and time zone, such as "Jan 3, 2027". */
export function formatDate(timestamp: string): string {
  dateFormat ??= new Intl.DateTimeFormat(undefined, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
  return dateFormat.format(new Date(timestamp));
}
