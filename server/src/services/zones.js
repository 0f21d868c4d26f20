import { Refusal } from '@startup-workspace/domain';

const formats = new Map();

function formatOf(timeZone) {
  const key = timeZone.toLowerCase();
  // Canadian English writes dates as YYYY-MM-DD.
  if (!formats.has(key)) formats.set(key, new Intl.DateTimeFormat('en-CA', { timeZone }));
  return formats.get(key);
}

export const dayOfIn = (timeZone) => (instant) => formatOf(timeZone).format(new Date(instant));

export function calendarIn(timeZone, now) {
  const dayOf = dayOfIn(timeZone);
  return { today: dayOf(now), dayOf };
}

export function requireKnownZone(timeZone) {
  try {
    formatOf(timeZone);
  } catch {
    throw Refusal.invalid({ timeZone: 'Time zone must be a name such as Europe/London.' });
  }
}
