const SECOND_MS = 1000
const MINUTE_MS = 60 * SECOND_MS

// The verifier rebuilds these strings on another machine, so they use no locale or time zone.
function formatIsoTime(timestamp: number, utcOffsetMin: number): string {
  return new Date(timestamp + utcOffsetMin * MINUTE_MS).toISOString()
}

/** For example "09:14:05". */
export function formatResultTime(timestamp: number, utcOffsetMin: number): string {
  return formatIsoTime(timestamp, utcOffsetMin).slice(11, 19)
}

/** For example "2027-01-05 09:10". */
export function formatResultDateTime(timestamp: number, utcOffsetMin: number): string {
  return formatIsoTime(timestamp, utcOffsetMin).slice(0, 16).replace('T', ' ')
}

/** For example "UTC+01:00". */
export function formatUtcOffset(utcOffsetMin: number): string {
  const sign = utcOffsetMin < 0 ? '-' : '+'
  return `UTC${sign}${formatIsoTime(0, Math.abs(utcOffsetMin)).slice(11, 16)}`
}

/** For example "5 minutes 12 seconds". A negative `durationMs` gives "0 seconds". */
export function formatResultDuration(durationMs: number): string {
  const secondCount = Math.round(durationMs / SECOND_MS)
  const countByUnit = {
    hour: Math.floor(secondCount / 3600),
    minute: Math.floor(secondCount / 60) % 60,
    second: secondCount % 60,
  }
  const parts = Object.entries(countByUnit)
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => `${count} ${unit}${count === 1 ? '' : 's'}`)
  return parts.join(' ') || '0 seconds'
}
