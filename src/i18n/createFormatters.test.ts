import { createFormatters, formatClock } from './createFormatters';
import { createI18n } from './createI18n';

const english = createFormatters(createI18n('en').t);
const polish = createFormatters(createI18n('pl').t);

test('an English note has a sharp sign and a decimal point', () => {
  expect(english.formatNoteWithHz({ noteName: 'D#', octave: 3 })).toBe('D♯3 · 152.7 Hz');
});

test('a Polish note has its Polish name and a decimal comma', () => {
  expect(polish.formatNoteWithHz({ noteName: 'D#', octave: 3 })).toBe('Dis3 · 152,7 Hz');
});

test('B is H in Polish', () => {
  expect(polish.formatNoteName('B')).toBe('H');
});

test('a breath pattern shows decimals only where it has them', () => {
  expect(polish.formatBreath({ inhale: 4.5, hold1: 2, exhale: 6, hold2: 0 })).toBe('4,5-2-6-0');
});

test.each([
  [0, '0:00'],
  [300, '5:00'],
  [5400, '90:00'],
  [61.9, '1:01'],
])('%f s on the clock is %s', (totalSec, expectedText) => {
  expect(formatClock(totalSec)).toBe(expectedText);
});
