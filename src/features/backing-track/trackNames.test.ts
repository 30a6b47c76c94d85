import fc from 'fast-check';

import { getUniqueTitle, parseTrackName } from './trackNames';

test.each([
  ['rain.mp3', 'rain', 'mp3'],
  ['SONG.MP3', 'SONG', 'mp3'],
  ['Łąka o świcie #2 (100%).m4a', 'Łąka o świcie #2 (100%)', 'm4a'],
  ['świt.ogg'.normalize('NFD'), 'świt', 'ogg'],
  ['01. Intro.mp3.wav', '01. Intro.mp3', 'wav'],
  [' two\nlines .Ogg ', 'two lines', 'ogg'],
  ['.mp3', '.mp3', 'mp3'],
])('parses %j', (pickedName, title, extension) => {
  expect(parseTrackName(pickedName)).toEqual({ title, extension });
});

test.each(['song.flac', 'song.mp3.txt', 'mp3', 'song', ''])('refuses %j', (pickedName) => {
  expect(parseTrackName(pickedName)).toBeNull();
});

test('gives any name with a supported extension a non-empty title', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (baseName) => {
      expect(parseTrackName(`${baseName}.mp3`)?.title).toMatch(/\S/);
    }),
    { seed: 432 },
  );
});

test('numbers a repeated title with the first free number', () => {
  expect(getUniqueTitle('Rain', ['Rain', 'Rain (2)', 'Rain (4)'])).toBe('Rain (3)');
});
