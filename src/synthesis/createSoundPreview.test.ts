import { getStereoPeak, getToneAmplitude, sliceAudio } from '../../test/audio/analysis';
import { RecordingContext } from '../../test/audio/RecordingContext';
import { renderOnWebEngine } from '../../test/audio/renderOnWebEngine';
import { getTonalSound, HIGHEST_NOTE } from '../../test/audio/sounds';
import { createRange } from '../domain/math';
import { createSoundPreview } from './createSoundPreview';
import { getBowlFrequencies } from './layers/bowls';
import { getGongFrequency } from './layers/gong';

const sound = getTonalSound(HIGHEST_NOTE);

function startPreview() {
  const context = new RecordingContext(8000);
  const options = { sound, output: 'headphones', masterVolume: 100, seed: 1 } as const;
  return { context, preview: createSoundPreview(context, options) };
}

test('ends by itself after 15 s', async () => {
  const { context } = startPreview();
  context.advanceTime(16);

  const audio = await renderOnWebEngine(context);

  expect(getStereoPeak(sliceAudio(audio, 13, 14))).toBeGreaterThan(0.05);
  expect(getStereoPeak(sliceAudio(audio, 15.1))).toBe(0);
});

test('follows a change of the binaural beat', async () => {
  const { context, preview } = startPreview();
  context.advanceTime(1);

  preview.updateSound({ ...sound, binauralBeatHz: 20 });

  context.advanceTime(2);
  const { right, sampleRate } = sliceAudio(await renderOnWebEngine(context), 1.3);
  expect(getToneAmplitude(right, sampleRate, sound.baseHz + 20)).toBeGreaterThan(0.03);
  expect(getToneAmplitude(right, sampleRate, sound.baseHz + sound.binauralBeatHz)).toBeLessThan(
    1e-3,
  );
});

test.each([
  ['bowls', (getBowlFrequencies(sound.baseHz)[0] ?? 0) * 5.4],
  ['gong', getGongFrequency(sound.baseHz) * 3.74],
])('raising the level of the %s from 0 is heard within a second', async (layerName, partialHz) => {
  const { context, preview } = startPreview();
  context.advanceTime(4);

  preview.updateSound({ ...sound, [layerName]: 100 });

  context.advanceTime(1);
  const audio = await renderOnWebEngine(context);
  const getAmplitudeFrom = (sec: number) =>
    getToneAmplitude(sliceAudio(audio, sec, sec + 1).left, audio.sampleRate, partialHz);
  expect(getAmplitudeFrom(3)).toBeLessThan(1e-4);
  expect(getAmplitudeFrom(4)).toBeGreaterThan(0.005);
});

test('a level change creates no node', () => {
  const { context, preview } = startPreview();
  const nodeCount = context.getLiveNodeCount();

  preview.updateSound({ ...sound, voiceResonance: 10, bowls: 80, gong: 80 });

  expect(context.getLiveNodeCount()).toBe(nodeCount);
});

test('a dragged slider keeps only the layers of the last 0.3 s', () => {
  const { context, preview } = startPreview();
  const nodeCount = context.getLiveNodeCount();

  for (const step of createRange(300)) {
    preview.updateSound({ ...sound, binauralBeatHz: 1 + (step % 30) });
    context.advanceTime(1 / 60);
  }

  // A base layer has three nodes, and 0.3 s has 18 steps.
  expect(context.getLiveNodeCount()).toBeLessThanOrEqual(nodeCount + 3 * 18);
});

test('releases every node when it is disposed during a crossfade', () => {
  const { context, preview } = startPreview();
  preview.updateSound({ ...sound, timbre: 'bright' });

  preview.dispose();

  expect(context.getLiveNodeCount()).toBe(0);
});
