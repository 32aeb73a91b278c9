const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

/** Swedish dates read as ISO 8601 does: `2026-11-13 16:42:23`. */
const NEW_YORK = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'America/New_York',
  dateStyle: 'short',
  timeStyle: 'medium',
});

const stamp = (time: number): string => NEW_YORK.format(time).replace(' ', 'T');

/** The agency's stamp for some minutes before the current hour began. */
export function stampBeforeHour(now: number, minutes: number): string {
  return stamp(now - (now % HOUR_MS) - minutes * MINUTE_MS);
}

/** The agency's stamp for a time of day, some days from today in New York. */
export function stampOnDay(now: number, days: number, time: string): string {
  const day = new Date(Date.parse(`${stamp(now)}Z`) + days * DAY_MS);
  return `${day.toISOString().slice(0, 10)}T${time}`;
}
