import { createFormatters } from './createFormatters';
import { createI18n } from './createI18n';

const english = createFormatters('en-US', createI18n('en').t);
const spanish = createFormatters('es', createI18n('es').t);

/** 00:30 local time on 8 January 2027. */
const NOW_MS = new Date(2027, 0, 8, 0, 30).getTime();

function getPastTimestamp(ageMinutes: number) {
  return new Date(NOW_MS - ageMinutes * 60_000).toISOString();
}

it('uses the decimal separator of the locale', () => {
  expect([english.formatNumber(21.5), spanish.formatNumber(21.5)]).toEqual(['21.5', '21,5']);
});

it('pads a number to fractionDigits', () => {
  expect(spanish.formatNumber(21, 1)).toBe('21,0');
});

it('spaces the percent sign as the locale does', () => {
  expect([english.formatPercent(0.94), spanish.formatPercent(0.94)]).toEqual(['94%', '94\u00a0%']);
});

it.each([
  [30, '+30°'],
  [0.4, '0°'],
  [-0.4, '0°'],
  [-29.6, '-30°'],
])('formats %d as the signed angle %s', (angleDeg, expected) => {
  expect(english.formatSignedDegrees(angleDeg)).toBe(expected);
});

it('uses the 24-hour clock in Spanish', () => {
  expect(spanish.formatTime(getPastTimestamp(60))).toBe('23:30');
});

it.each([
  [30, 'Today'],
  [31, 'Yesterday'],
  [25 * 60, 'Jan 6, 2027'],
])('formats the calendar day of %d minutes ago as %s', (ageMinutes, expected) => {
  expect(english.formatDay(getPastTimestamp(ageMinutes), NOW_MS)).toBe(expected);
});

it.each([
  [-120, 'just now'],
  [0.9, 'just now'],
  [59, '59 min ago'],
  [60, '1 hour ago'],
  [48 * 60, '2 days ago'],
])('formats an age of %d minutes as %s', (ageMinutes, expected) => {
  expect(english.formatRelativeTime(getPastTimestamp(ageMinutes), NOW_MS)).toBe(expected);
});
