import { OUTPUTS } from '../../src/domain/sound';
import {
  convertGainToDecibels,
  getToneAmplitude,
  measureFrequency,
  sliceAudio,
} from '../audio/analysis';
import { measureLoudness } from '../audio/loudness';
import { recordSession } from '../audio/recordSession';
import { getProgramSound, HIGHEST_NOTE, LOWEST_NOTE } from '../audio/sounds';
import type { StereoAudio } from '../audio/StereoAudio';
import { renderOnNativeEngine } from './nativeEngine';

const CLOSED_HUM = [1, 0.5, 0.1, 0.03, 0.01, 0.005, 0.002];
const NASAL_HUM = [1, 0.15, 0.3, 0.2, 0.2, 0.15, 0.15];

describe.each([LOWEST_NOTE, HIGHEST_NOTE])('two hums on $noteName$octave', (note) => {
  describe.each(OUTPUTS)('with output %s', (output) => {
    const sound = getProgramSound('voice', note);
    let closedAudio: StereoAudio;
    let nasalAudio: StereoAudio;

    async function renderHum(harmonicAmplitudes: number[]) {
      const { playUntil } = recordSession({ ...sound, harmonicAmplitudes }, { output });
      return sliceAudio(await renderOnNativeEngine(playUntil(24)), 4);
    }

    beforeAll(async () => {
      [closedAudio, nasalAudio] = await Promise.all([renderHum(CLOSED_HUM), renderHum(NASAL_HUM)]);
    });

    test('give sessions with different spectra', () => {
      // The seventh harmonic is the lowest overtone that no harmony shares.
      const getHarmonicDb = ({ left, sampleRate }: StereoAudio) =>
        convertGainToDecibels(
          getToneAmplitude(left.subarray(0, sampleRate * 4), sampleRate, 7 * sound.baseHz),
        );

      expect(getHarmonicDb(nasalAudio) - getHarmonicDb(closedAudio)).toBeGreaterThan(2);
    });

    test('give sessions within 0.3 LU of each other', () => {
      expect(Math.abs(measureLoudness(nasalAudio) - measureLoudness(closedAudio))).toBeLessThan(
        0.3,
      );
    });

    test('give sessions with the same tuning', () => {
      const getBaseHz = ({ left, sampleRate }: StereoAudio) =>
        measureFrequency(left, sampleRate, sound.baseHz);

      expect(getBaseHz(nasalAudio)).toBeCloseTo(getBaseHz(closedAudio), 3);
    });
  });
});
