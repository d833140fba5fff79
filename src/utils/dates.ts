const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

/** Returns the calendar day of `date` in the device's current time zone, as `YYYY-MM-DD`. */
export function getLocalDay(date: Date): string {
  const localTime = date.getTime() - date.getTimezoneOffset() * MINUTE_MS;
  return new Date(localTime).toISOString().slice(0, 10);
}

export function formatTime(date: Date): string {
  return date.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

export function formatDay(date: Date, now: Date): string {
  const yesterday = new Date(now);
  yesterday.setDate(now.getDate() - 1);
  if (getLocalDay(date) === getLocalDay(now)) return 'Today';
  if (getLocalDay(date) === getLocalDay(yesterday)) return 'Yesterday';
  const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString(undefined, {
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    year,
  });
}

export function formatAge(date: Date, now: Date): string {
  const ageMs = now.getTime() - date.getTime();
  if (ageMs < MINUTE_MS) return 'Just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  return getLocalDay(date) === getLocalDay(now) ? formatTime(date) : formatDay(date, now);
}
