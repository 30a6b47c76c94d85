import { createRandom } from '../../src/synthesis/createRandom';
import type { LayerGraph } from '../../src/synthesis/LayerGraph';
import { TARGET_GAIN } from '../../src/synthesis/loudness';
import { startLayer } from '../../src/synthesis/startLayer';
import { RecordingContext } from './RecordingContext';

/** Leaves the time that the layer's first events need to be scheduled. */
export const LAYER_START_SEC = 0.1;

/** Plays one layer alone for `durationSec`, at the gain that gives it the target loudness. */
export function recordLayer(
  buildGraph: (graph: LayerGraph) => void,
  durationSec: number,
  { seed = 1, sampleRate = 48_000 } = {},
) {
  const context = new RecordingContext(sampleRate);
  const layer = startLayer(context, {
    timeline: { startTime: LAYER_START_SEC, stopTime: durationSec },
    random: createRandom(seed, 'test'),
    gain: TARGET_GAIN,
    buildGraph,
  });
  layer.output.connect(context.destination);
  layer.scheduleUntil(Infinity);
  context.advanceTime(durationSec);
  return { context, layer };
}
