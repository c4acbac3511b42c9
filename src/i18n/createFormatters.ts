import type { TFunction } from 'i18next';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

/** A timestamp parameter is the ISO 8601 string that records store. */
export interface Formatters {
  /** Without fractionDigits, shows up to two decimals and no trailing zeros. */
  formatNumber: (value: number, fractionDigits?: number) => string;
  /** `62°` */
  formatDegrees: (angleDeg: number) => string;
  /** `+30°`, `0°`, `-30°` */
  formatSignedDegrees: (angleDeg: number) => string;
  /** `94%` for a ratio of 0.94. */
  formatPercent: (ratio: number) => string;
  /** `9:42 PM` or `21:42` */
  formatTime: (timestamp: string) => string;
  /** `Jan 8, 2027` */
  formatDate: (timestamp: string) => string;
  /** `Today`, `Yesterday` or the date. */
  formatDay: (timestamp: string, nowMs: number) => string;
  /** `just now`, `5 min ago`, `2 days ago`; lowercase, for use inside a sentence. */
  formatRelativeTime: (timestamp: string, nowMs: number) => string;
}

function getStartOfDayMs(time: string | number): number {
  return new Date(time).setHours(0, 0, 0, 0);
}

export function createFormatters(locale: string, t: TFunction): Formatters {
  // Constructing an Intl format crosses JNI on Hermes, so the frequent ones are built once.
  const decimalFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });
  const timeFormat = new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' });
  const dateFormat = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });

  function formatNumber(value: number, fractionDigits?: number): string {
    if (fractionDigits === undefined) return decimalFormat.format(value);
    return value.toLocaleString(locale, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  }

  function formatDegrees(angleDeg: number): string {
    // `|| 0` replaces the negative zero that rounding -0.4 gives.
    return `${decimalFormat.format(Math.round(angleDeg) || 0)}°`;
  }

  function formatDate(timestamp: string): string {
    return dateFormat.format(new Date(timestamp));
  }

  function formatDay(timestamp: string, nowMs: number): string {
    // Rounding absorbs the 23- and 25-hour days of daylight saving time.
    const dayCount = Math.round((getStartOfDayMs(nowMs) - getStartOfDayMs(timestamp)) / DAY_MS);
    if (dayCount === 0) return t('common.time.today');
    if (dayCount === 1) return t('common.time.yesterday');
    return formatDate(timestamp);
  }

  // Hermes has no Intl.RelativeTimeFormat.
  function formatRelativeTime(timestamp: string, nowMs: number): string {
    const ageMs = nowMs - Date.parse(timestamp);
    if (ageMs >= DAY_MS) return t('common.time.daysAgo', { count: Math.floor(ageMs / DAY_MS) });
    if (ageMs >= HOUR_MS) return t('common.time.hoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
    if (ageMs < MINUTE_MS) return t('common.time.justNow');
    return t('common.time.minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
  }

  return {
    formatNumber,
    formatDegrees,
    formatSignedDegrees: (angleDeg) =>
      `${Math.round(angleDeg) > 0 ? '+' : ''}${formatDegrees(angleDeg)}`,
    formatPercent: (ratio) => percentFormat.format(ratio),
    formatTime: (timestamp) => timeFormat.format(new Date(timestamp)),
    formatDate,
    formatDay,
    formatRelativeTime,
  };
}
