import {
  getPeak,
  getStereoPeak,
  getToneAmplitude,
  measureFrequency,
  sliceAudio,
} from '../../test/audio/analysis';
import { applyHighPass, measureLoudness } from '../../test/audio/loudness';
import { RecordingContext } from '../../test/audio/RecordingContext';
import { renderOnWebEngine } from '../../test/audio/renderOnWebEngine';
import { type NoteToneOptions, playNoteTone } from './playNoteTone';

/** C2, A3, G4 and B5. */
const FREQUENCIES_HZ = [64.22, 216, 384.87, 969.81];

function startTone(options: Partial<NoteToneOptions> = {}) {
  const context = new RecordingContext();
  const tone = playNoteTone(context, {
    frequencyHz: 216,
    harmonicAmplitudes: null,
    channel: 'both',
    masterVolume: 100,
    ...options,
  });
  return { context, tone };
}

async function renderSustain(options: Partial<NoteToneOptions>) {
  const { context } = startTone(options);
  context.advanceTime(1.5);
  return sliceAudio(await renderOnWebEngine(context), 0.3);
}

test.each(FREQUENCIES_HZ)('plays %d Hz within 0.05 Hz', async (frequencyHz) => {
  const { left, sampleRate } = await renderSustain({ frequencyHz });

  expect(measureFrequency(left, sampleRate, frequencyHz)).toBeCloseTo(frequencyHz, 1);
});

test.each(FREQUENCIES_HZ)(
  'at %d Hz, loses at most 6 LU to a 400 Hz high-pass',
  async (frequencyHz) => {
    const audio = await renderSustain({ frequencyHz });

    expect(measureLoudness(audio) - measureLoudness(applyHighPass(audio, 400))).toBeLessThan(6);
  },
);

test.each([
  ['left', 'right'],
  ['right', 'left'],
] as const)('a tone on the %s leaves the %s silent', async (channel, oppositeChannel) => {
  const audio = await renderSustain({ channel });

  expect(getPeak(audio[channel])).toBeGreaterThan(0.05);
  expect(getPeak(audio[oppositeChannel])).toBe(0);
});

test("uses the hum's spectrum", async () => {
  const measureSecondHarmonic = async (harmonicAmplitudes: number[]) => {
    const { left, sampleRate } = await renderSustain({ frequencyHz: 108, harmonicAmplitudes });
    return getToneAmplitude(left, sampleRate, 216) / getToneAmplitude(left, sampleRate, 108);
  };

  expect(await measureSecondHarmonic([1, 0.1])).toBeCloseTo(0.1);
  expect(await measureSecondHarmonic([1, 0.7])).toBeCloseTo(0.7);
});

test.each([[[]], [[0, 0, 0]], [new Array<number>(12).fill(1)]])(
  'the extreme spectrum %j has the usual loudness',
  async (harmonicAmplitudes) => {
    expect(measureLoudness(await renderSustain({ harmonicAmplitudes }))).toBeCloseTo(-20.5, 0);
  },
);

test('ends by itself at silenceTime', async () => {
  const { context, tone } = startTone();
  context.advanceTime(3);

  expect(
    getStereoPeak(sliceAudio(await renderOnWebEngine(context), tone.silenceTime + 0.001)),
  ).toBe(0);
});

test('releases every node when it is disposed', () => {
  const { context, tone } = startTone();

  tone.dispose();

  expect(context.getLiveNodeCount()).toBe(0);
});
