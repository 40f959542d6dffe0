/** What phones report when they know only their offset: GMT+8, GMT+0800, GMT+05:30. */
const OFFSET_NAME = /^GMT([+-])(0?\d|1[0-4]):?([0-5]\d)?$/;

/** The zone that a device's name for it stands for. An unknown one still has days, those of UTC. */
export function timeZoneOf(name: string): string {
  const [, sign, hours = '', minutes = '00'] = OFFSET_NAME.exec(name) ?? [];
  if (sign !== undefined) return `${sign}${hours.padStart(2, '0')}:${minutes}`;
  try {
    return Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
  } catch {
    return 'UTC';
  }
}
