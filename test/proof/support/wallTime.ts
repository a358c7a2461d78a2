// Time zones from Intl and plain searching, sharing nothing with the server. An instant is minutes since 1970 in UTC,
// and a wall time is minutes since 1970 on a zone's clock.

export const HOUR = 60;
export const DAY = 24 * HOUR;

export const minutesOf = (time: string | Date) => new Date(time).getTime() / 60_000;
export const iso = (minutes: number) => new Date(Math.round(minutes * 60_000)).toISOString();
export const dateOf = (day: number) => iso(day * DAY).slice(0, 10);
export const weekdayOf = (day: number) => new Date(day * DAY * 60_000).getUTCDay() || 7;

const zones = new Map();

/** Clocks change only on the quarter hour, so Intl is asked once for each. */
function offsetAt(timeZone: string, instant: number) {
  if (!zones.has(timeZone)) {
    const format = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
    zones.set(timeZone, { format, offsets: new Map() });
  }
  const { format, offsets } = zones.get(timeZone);
  const quarter = Math.floor(instant / 15) * 15;
  if (!offsets.has(quarter)) offsets.set(quarter, minutesOf(`${format.format(quarter * 60_000)}Z`) - quarter);
  return offsets.get(quarter);
}

export const wallAt = (zone: string, instant: number) => instant + offsetAt(zone, instant);
export const dayAt = (zone: string, instant: number) => Math.floor(wallAt(zone, instant) / DAY);

/** Waits for the clock to reach a time. So a repeated time means the first, and a skipped one moves on by the gap. */
export function instantAt(zone: string, wall: number) {
  let instant = Math.floor(wall / 15) * 15 - 15 * HOUR;
  while (wallAt(zone, instant + 15) <= wall && wall - wallAt(zone, instant) >= 15) instant += 15;
  return instant + wall - wallAt(zone, instant);
}
