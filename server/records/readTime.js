const ISO_TIME =
  /^(\d{4}-\d\d-\d\d)[Tt ](\d\d:\d\d)(:\d\d)?(?:[.,](\d+))?(?:[Zz]|([+-]\d\d):?(\d\d)?)$/;

/** An ISO 8601 instant in UTC with milliseconds, or null if `text` is no real one. */
export function readTime(text) {
  const parts = typeof text === 'string' && ISO_TIME.exec(text);
  if (!parts) {
    return null;
  }
  const [
    ,
    day,
    minute,
    second = ':00',
    fraction = '',
    zoneHours,
    zoneMinutes = '00',
  ] = parts;
  const clock = `${day}T${minute}${second}.${fraction.padEnd(3, '0').slice(0, 3)}`;
  // Date takes 30 February for a day in March, and 24:00 for the next day.
  if (new Date(`${clock}Z`).getUTCDate() !== Number(day.slice(-2))) {
    return null;
  }
  if (!zoneHours) {
    return `${clock}Z`;
  }
  const inUtc = new Date(`${clock}${zoneHours}:${zoneMinutes}`).toJSON();
  return ISO_TIME.test(inUtc) ? inUtc : null;
}
