import {
  getMaxDifference,
  getStereoPeak,
  getToneAmplitude,
  sliceAudio,
} from '../../../test/audio/analysis';
import { measureLoudness } from '../../../test/audio/loudness';
import { LAYER_START_SEC, recordLayer } from '../../../test/audio/recordLayer';
import { renderOnWebEngine } from '../../../test/audio/renderOnWebEngine';
import { getTonalSound, HIGHEST_NOTE, UNGUIDED_BREATH } from '../../../test/audio/sounds';
import type { LayerGraph } from '../LayerGraph';
import { buildBase } from './base';
import { buildBell } from './bell';
import { buildBowls } from './bowls';
import { buildGong } from './gong';
import { buildHarmonies } from './harmonies';
import { buildNoise } from './noise';
import { buildSpeakerHarmonics } from './speakerHarmonics';
import { buildVoiceResonance } from './voiceResonance';

const sound = { ...getTonalSound(HIGHEST_NOTE), breath: UNGUIDED_BREATH, isStereo: true };
const { baseHz } = sound;
const strikes = [{ sessionSec: 0, velocity: 1, bowlIndex: 0 }];

const LAYERS: Record<string, (graph: LayerGraph) => void> = {
  base: (graph) => buildBase(graph, sound),
  harmonies: (graph) => buildHarmonies(graph, sound),
  voiceResonance: (graph) => buildVoiceResonance(graph, sound),
  speakerHarmonics: (graph) => buildSpeakerHarmonics(graph, sound),
  noise: (graph) => buildNoise(graph, { ...sound, color: 'pink' }),
  bowls: (graph) => buildBowls(graph, { baseHz, strikes }),
  gong: (graph) => buildGong(graph, { baseHz, strikes }),
  bell: (graph) => buildBell(graph, { baseHz, strikeTimesSec: [0] }),
};

describe.each(Object.entries(LAYERS))('the %s layer', (_, buildGraph) => {
  const renderLayer = (durationSec: number) =>
    renderOnWebEngine(recordLayer(buildGraph, durationSec).context);

  test('is silent before its start time', async () => {
    expect(getStereoPeak(sliceAudio(await renderLayer(1), 0, LAYER_START_SEC - 0.001))).toBe(0);
  });

  test('starts within 4 LU of the target loudness', async () => {
    const audio = sliceAudio(await renderLayer(1), LAYER_START_SEC);

    expect(Math.abs(measureLoudness(audio) + 20.5)).toBeLessThan(4);
  });

  test('leaves baseHz out of the right ear', async () => {
    const { right, sampleRate } = sliceAudio(await renderLayer(3), 0.5);

    expect(getToneAmplitude(right, sampleRate, baseHz)).toBeLessThan(0.004);
  });

  test('gives equal samples for equal seeds', async () => {
    const [first, second] = [await renderLayer(1), await renderLayer(1)];

    expect(getMaxDifference(first.left, second.left)).toBeLessThan(1e-6);
  });

  test('stops at its stop time without a further call', async () => {
    const { context } = recordLayer(buildGraph, 1);
    context.advanceTime(0.5);

    expect(getStereoPeak(sliceAudio(await renderOnWebEngine(context), 1.001))).toBe(0);
  });

  test('releases every node when it is disposed', () => {
    const { context, layer } = recordLayer(buildGraph, 1);

    layer.dispose();

    expect(context.getLiveNodeCount()).toBe(0);
  });
});
