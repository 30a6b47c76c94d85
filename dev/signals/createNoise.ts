import { createRandom } from '../../src/synthesis/createRandom';

export interface NoiseOptions {
  color: 'white' | 'pink' | 'brown';
  levelDb: number;
  durationSec?: number;
  sampleRate?: number;
  seed?: number;
}

/** Equal-power one-pole bands. Two octaves apart, their sum falls by 3 dB per octave. */
const BAND_CUTOFFS_HZ = { pink: [20, 80, 320, 1280, 5120], brown: [20] };

export function createNoise({
  color,
  levelDb,
  durationSec = 12,
  sampleRate = 44_100,
  seed = 1,
}: NoiseOptions): Float32Array {
  const getRandom = createRandom(seed, 'noise');
  const length = Math.round(durationSec * sampleRate);
  if (color === 'white')
    return setLevel(
      new Float32Array(length).map(() => getRandom(-1, 1)),
      levelDb,
    );

  const bands = BAND_CUTOFFS_HZ[color].map((cutoffHz): Float32Array => {
    const feedback = Math.exp((-2 * Math.PI * cutoffHz) / sampleRate);
    const gain = Math.sqrt(1 - feedback ** 2);
    let output = 0;
    return new Float32Array(length).map(
      () => (output = feedback * output + gain * getRandom(-1, 1)),
    );
  });
  return setLevel(bands.reduce(mixSignals), levelDb);
}

/** Returns the sum, with the length of `first`. */
export function mixSignals(first: Float32Array, second: Float32Array): Float32Array {
  return first.map((sample, index) => sample + (second[index] ?? 0));
}

function setLevel(samples: Float32Array, levelDb: number): Float32Array {
  const power = samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length;
  const gain = 10 ** (levelDb / 20) / Math.sqrt(power);
  return samples.map((sample) => sample * gain);
}
