import type { NoiseType, SoundConfig } from '../../domain/sound';
import type { LayerGraph } from '../LayerGraph';
import type { Samples } from '../wavetable';
import { addBreathingEnvelope } from './breathingEnvelope';

export type NoiseColor = Exclude<NoiseType, 'off'>;

export type NoiseParams = Pick<SoundConfig, 'breath'> & { color: NoiseColor; isStereo: boolean };

/** Fills `samples` from a non-zero xorshift32 `state`, scaled by `gain`. */
type NoiseGenerator = (samples: Samples, state: number, gain: number) => void;

/**
 * Primes, about 0.9 to 1.6 s long. Their sum never repeats, and each loop is only a sixth of it.
 * One long loop would take longer to generate on Hermes than the whole start-up may.
 */
const LOOP_FRAME_COUNTS = [43_201, 48_883, 55_217, 61_673, 68_473, 75_997];
const INT32_MAX = 2 ** 31 - 1;

/** Measured gains that bring each colour, made from uniform noise of peak 1, to unit power. */
const COLOR_GAINS: Record<NoiseColor, number> = { white: 1.12, pink: 0.543, brown: 0.29 };

// Each generator inlines xorshift32, because a call per sample doubles its time on Hermes.
const GENERATORS: Record<NoiseColor, NoiseGenerator> = {
  white(samples, state, gain) {
    for (let index = 0, { length } = samples; index < length; index++) {
      state ^= state << 13;
      state ^= state >>> 17;
      state ^= state << 5;
      samples[index] = state * gain;
    }
  },
  // Paul Kellet's three-pole approximation of -3 dB per octave.
  pink(samples, state, gain) {
    let [low, middle, high] = [0, 0, 0];
    for (let index = 0, { length } = samples; index < length; index++) {
      state ^= state << 13;
      state ^= state >>> 17;
      state ^= state << 5;
      low = 0.99765 * low + state * 0.099046;
      middle = 0.963 * middle + state * 0.2965164;
      high = 0.57 * high + state * 1.0526913;
      samples[index] = (low + middle + high + state * 0.1848) * gain;
    }
  },
  // The integrator leaks below 60 Hz, where rumble would only use up headroom.
  brown(samples, state, gain) {
    let sum = 0;
    for (let index = 0, { length } = samples; index < length; index++) {
      state ^= state << 13;
      state ^= state >>> 17;
      state ^= state << 5;
      sum = 0.992 * sum + state;
      samples[index] = sum * gain;
    }
  },
};

/** Appends the reverse of `half`: the loop closes without a step, at half the generation cost. */
function mirrorSamples(half: Samples): Samples {
  const samples = new Float32Array(2 * half.length - 1);
  samples.set(half.slice().reverse(), half.length - 1);
  samples.set(half);
  return samples;
}

function rotateSamples(samples: Samples, frameCount: number): Samples {
  const rotatedSamples = new Float32Array(samples.length);
  rotatedSamples.set(samples.subarray(frameCount));
  rotatedSamples.set(samples.subarray(0, frameCount), samples.length - frameCount);
  return rotatedSamples;
}

export function buildNoise(graph: LayerGraph, { color, breath, isStereo }: NoiseParams): void {
  const destination = addBreathingEnvelope(graph, breath);
  const gain = COLOR_GAINS[color] / Math.sqrt(LOOP_FRAME_COUNTS.length) / INT32_MAX;
  for (const frameCount of LOOP_FRAME_COUNTS) {
    const half = new Float32Array((frameCount + 1) / 2);
    GENERATORS[color](half, Math.floor(graph.random(1, INT32_MAX)), gain);
    const left = mirrorSamples(half);
    // The ears hear no relation between signals that are a third of a second apart.
    const channels = isStereo ? [left, rotateSamples(left, Math.floor(frameCount / 3))] : [left];
    graph.addLoop(destination, channels);
  }
}
