const WALL_TIME = /^(\d{4}-\d\d-\d\dT(\d\d):\d\d:\d\d)(\.\d+)?$/;

const hourInNewYork = new Intl.DateTimeFormat('en-US', {
  timeZone: 'America/New_York',
  hour: 'numeric',
});

/**
 * Adds New York's offset to the agency's wall time, or gives null. The hour
 * that comes twice each autumn is read as the earlier, so never too fresh.
 */
export function withNewYorkOffset(sent: string): string | null {
  const [, wall = '', hour] = WALL_TIME.exec(sent) ?? [];
  const asUtc = new Date(`${wall}Z`);
  if (!hour || !asUtc.toJSON()?.startsWith(wall)) return null;
  const summer = `${wall}-04:00`;
  const shown = parseInt(hourInNewYork.format(new Date(summer)), 10);
  return shown % 12 === Number(hour) % 12 ? summer : `${wall}-05:00`;
}
