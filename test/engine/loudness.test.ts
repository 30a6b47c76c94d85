import { OUTPUTS } from '../../src/domain/sound';
import { FADE_IN_SEC } from '../../src/synthesis/sessionEnvelope';
import { getMaxDifference, sliceAudio } from '../audio/analysis';
import { applyHighPass, measureLoudness } from '../audio/loudness';
import { recordSession } from '../audio/recordSession';
import {
  BASE_NOTES,
  formatNote,
  getProgramSound,
  HIGHEST_NOTE,
  LOWEST_NOTE,
  PROGRAM_NAMES,
} from '../audio/sounds';
import type { StereoAudio } from '../audio/StereoAudio';
import { renderOnNativeEngine } from './nativeEngine';

function getHighPassLoss(audio: StereoAudio) {
  return measureLoudness(audio) - measureLoudness(applyHighPass(audio, 400));
}

describe.each([LOWEST_NOTE, HIGHEST_NOTE])('on $noteName$octave', (note) => {
  describe.each(PROGRAM_NAMES)('%s', (programName) => {
    describe.each(OUTPUTS)('with output %s', (output) => {
      let audio: StereoAudio;

      beforeAll(async () => {
        const seed = PROGRAM_NAMES.indexOf(programName);
        const session = recordSession(getProgramSound(programName, note), { output, seed });
        audio = sliceAudio(await renderOnNativeEngine(session.playUntil(52)), FADE_IN_SEC);
      });

      test('is at -20 ± 2 LUFS', () => {
        expect(Math.abs(measureLoudness(audio) + 20)).toBeLessThanOrEqual(2);
      });

      if (output === 'headphones') return;

      test('has identical channels', () => {
        expect(getMaxDifference(audio.left, audio.right)).toBe(0);
      });

      test('loses at most 6 LU to a 400 Hz high-pass', () => {
        expect(getHighPassLoss(audio)).toBeLessThanOrEqual(6);
      });
    });
  });
});

// Of all sequences, sleep has the least energy of its own above 400 Hz.
test.each(BASE_NOTES.map((note) => [formatNote(note), note] as const))(
  'sleep on %s loses at most 6 LU to a 400 Hz high-pass on the speaker',
  async (_, note) => {
    const session = recordSession(getProgramSound('sleep', note), { output: 'speaker' });

    const audio = await renderOnNativeEngine(session.playUntil(14));

    expect(getHighPassLoss(sliceAudio(audio, FADE_IN_SEC))).toBeLessThanOrEqual(6);
  },
);
