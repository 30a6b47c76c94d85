import { detectExtension } from './detectExtension';

// The first 12 bytes of files written by FFmpeg.
test.each([
  ['an mp3 with an ID3 tag', '494433040000000000235453', 'mp3'],
  ['an MPEG 1 mp3 without a tag', 'fffb50000000000000000000', 'mp3'],
  ['an MPEG 2 mp3 without a tag', 'fff370000000000000000000', 'mp3'],
  ['an m4a', '0000001c667479704d344120', 'm4a'],
  ['a wav', '524946460680a10057415645', 'wav'],
  ['an ogg', '4f6767530002000000000000', 'ogg'],
  ['raw AAC, whose frame sync resembles that of mp3', 'fff150802b3ffcde02004c61', null],
])('detects %s', (_description, headerHex, expectedExtension) => {
  expect(detectExtension(Buffer.from(headerHex, 'hex'))).toBe(expectedExtension);
});

test('detects a wav whose size field contains a line feed', () => {
  expect(detectExtension(Buffer.from('RIFF\n\r\0\0WAVE'))).toBe('wav');
});

test('detects nothing in a header that is cut off', () => {
  expect(detectExtension(Buffer.from('RI'))).toBeNull();
});
