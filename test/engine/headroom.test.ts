import { OUTPUTS, type SoundConfig } from '../../src/domain/sound';
import { getMaxDifference, getStereoPeak, getToneAmplitude, sliceAudio } from '../audio/analysis';
import { playTestTrack } from '../audio/playTestTrack';
import { recordSession, type RecordSessionOptions } from '../audio/recordSession';
import { getFullSound, getTonalSound, HIGHEST_NOTE, LOWEST_NOTE } from '../audio/sounds';
import { renderOnNativeEngine } from './nativeEngine';

/** -6 dBFS. */
const MAX_PEAK = 0.501;
const FULL_SCALE_TRACK = { leftHz: 3001, rightHz: 5003, amplitude: 1 };
/** Full lungs for most of the time keep the breathing envelope at its highest. */
const LOUDEST_BREATH = { inhale: 0.5, hold1: 8, exhale: 0.5, hold2: 0 };

function renderWithTrack(sound: SoundConfig, options: RecordSessionOptions, endSec: number) {
  const { context, graph, playUntil } = recordSession(sound, options);
  playTestTrack(context, graph.backingTrackInput, FULL_SCALE_TRACK);
  return renderOnNativeEngine(playUntil(endSec));
}

describe.each(OUTPUTS)('with output %s and every level at 100', (output) => {
  const options = { output, durationSec: 50, startBell: true, endBell: true };

  test.each([
    { note: LOWEST_NOTE, mood: 'deep', noise: 'brown' },
    { note: LOWEST_NOTE, mood: 'calm', noise: 'off' },
    { note: HIGHEST_NOTE, mood: 'uplifting', noise: 'pink' },
    { note: HIGHEST_NOTE, mood: 'deep', noise: 'white' },
  ] as const)(
    '$mood with noise $noise on $note.noteName peaks at -6 dBFS or less',
    async ({ note, mood, noise }) => {
      const sound = { ...getFullSound(note), mood, noise, breath: LOUDEST_BREATH };

      const audio = await renderOnNativeEngine(recordSession(sound, options).playUntil(52));

      expect(getStereoPeak(audio)).toBeLessThanOrEqual(MAX_PEAK);
    },
  );

  test('a full-scale stereo track leaves the sum below full scale', async () => {
    const sound = { ...getFullSound(LOWEST_NOTE), breath: LOUDEST_BREATH };

    const audio = await renderWithTrack(sound, options, 52);

    // The engine rescales a block that exceeds 1 to exactly 1.
    expect(getStereoPeak(audio)).toBeLessThan(0.99);
  });
});

test("the backing track's gain is at most 0.5", async () => {
  const audio = await renderWithTrack(getTonalSound(LOWEST_NOTE), {}, 6);

  const gain = getToneAmplitude(
    sliceAudio(audio, 5).left,
    audio.sampleRate,
    FULL_SCALE_TRACK.leftHz,
  );
  expect(gain).toBeGreaterThan(0.4);
  expect(gain).toBeLessThanOrEqual(0.5);
});

describe('Speaker mode with noise and a stereo track', () => {
  const renderSpeakerSession = () =>
    renderWithTrack(getFullSound(HIGHEST_NOTE), { output: 'speaker', startBell: true }, 12);

  test('has identical channels', async () => {
    const { left, right } = await renderSpeakerSession();

    expect(getMaxDifference(left, right)).toBe(0);
  });

  test("keeps both of the track's channels", async () => {
    const { left, sampleRate } = sliceAudio(await renderSpeakerSession(), 5);

    expect(getToneAmplitude(left, sampleRate, FULL_SCALE_TRACK.leftHz)).toBeGreaterThan(0.2);
    expect(getToneAmplitude(left, sampleRate, FULL_SCALE_TRACK.rightHz)).toBeGreaterThan(0.2);
  });
});
