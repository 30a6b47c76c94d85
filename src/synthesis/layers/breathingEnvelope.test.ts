import { convertGainToDecibels, getRms, sliceAudio } from '../../../test/audio/analysis';
import { LAYER_START_SEC, recordLayer } from '../../../test/audio/recordLayer';
import { renderOnWebEngine } from '../../../test/audio/renderOnWebEngine';
import type { BreathPattern } from '../../domain/breathing';
import { addBreathingEnvelope } from './breathingEnvelope';

/** Returns the level at each of `sessionTimesSec` of a constant signal under the envelope. */
async function measureLevelsDb(breath: BreathPattern, sessionTimesSec: number[]) {
  const { context } = recordLayer(
    (graph) => graph.addLoop(addBreathingEnvelope(graph, breath), [new Float32Array(128).fill(1)]),
    20,
    { sampleRate: 8000 },
  );
  const audio = sliceAudio(await renderOnWebEngine(context), LAYER_START_SEC);
  return sessionTimesSec.map((sec) =>
    convertGainToDecibels(getRms(sliceAudio(audio, sec, sec + 0.01).left)),
  );
}

test('full lungs are 4 to 6 dB louder than empty ones', async () => {
  const [emptyDb = 0, fullDb = 0] = await measureLevelsDb(
    { inhale: 4, hold1: 2, exhale: 6, hold2: 0 },
    [12, 17],
  );

  expect(fullDb - emptyDb).toBeGreaterThan(4);
  expect(fullDb - emptyDb).toBeLessThan(6);
});

test('the level is constant during a hold', async () => {
  const [startDb = 0, endDb] = await measureLevelsDb(
    { inhale: 4, hold1: 4, exhale: 4, hold2: 4 },
    [4.1, 7.9],
  );

  expect(endDb).toBeCloseTo(startDb);
});

test('a pattern without an inhale has a constant level', async () => {
  const [firstDb = 0, secondDb] = await measureLevelsDb(
    { inhale: 0, hold1: 2, exhale: 6, hold2: 0 },
    [1, 7],
  );

  expect(secondDb).toBeCloseTo(firstDb);
});
