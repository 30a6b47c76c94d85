import { createRandom, type Random } from '../../src/synthesis/createRandom';

export interface HumOptions {
  frequencyHz: number;
  durationSec?: number;
  sampleRate?: number;
  /** RMS while the voice sounds, where 0 dB is an RMS of 1. */
  levelDb?: number;
  /** Relative amplitudes, fundamental first. */
  harmonicAmplitudes?: readonly number[];
  /** Peak random deviation of each period. */
  jitterCents?: number;
  /** Peak deviation. */
  vibratoCents?: number;
  vibratoHz?: number;
  /** Each breath starts this far below the note. */
  onsetSlideCents?: number;
  /** Peak random offset of each breath's note. */
  driftCents?: number;
  /** Total change over the duration, centred on `frequencyHz`. */
  glideCents?: number;
  /** Time that the voice sounds between two gaps. */
  breathSec?: number;
  breathGapSec?: number;
  /** Amplitude difference of alternate periods, 0 to 1: the subharmonic of a creaky voice. */
  creakDepth?: number;
  seed?: number;
}

const DEFAULT_OPTIONS = {
  durationSec: 12,
  sampleRate: 44_100,
  levelDb: -20,
  // A closed mouth leaves a dominant fundamental.
  harmonicAmplitudes: [1, 0.3, 0.12, 0.05, 0.02],
  jitterCents: 0,
  vibratoCents: 0,
  vibratoHz: 5.5,
  onsetSlideCents: 0,
  driftCents: 0,
  glideCents: 0,
  breathSec: Infinity,
  breathGapSec: 0.6,
  creakDepth: 0,
  seed: 1,
};

/** The irregularities of an untrained voice, to spread into HumOptions. */
export const NATURAL_VOICE = {
  jitterCents: 15,
  vibratoCents: 20,
  onsetSlideCents: 150,
  driftCents: 20,
  breathSec: 3.5,
} satisfies Partial<HumOptions>;

const ONSET_TIME_CONSTANT_SEC = 0.08;
const FADE_SEC = 0.02;

/** Returns a mono hum. Without options for irregularities it is exactly periodic. */
export function createHum(options: HumOptions): Float32Array {
  const hum = { ...DEFAULT_OPTIONS, ...options };
  const getRandom = createRandom(hum.seed, 'hum');
  const samples = new Float32Array(Math.round(hum.durationSec * hum.sampleRate));
  const breathLength = hum.breathSec * hum.sampleRate;
  const gapLength = hum.breathGapSec * hum.sampleRate;
  for (let start = 0; start < samples.length; start += Math.round(breathLength + gapLength)) {
    const end = Math.min(samples.length, start + breathLength);
    writeBreath(samples.subarray(start, end), start / hum.sampleRate, hum, getRandom);
  }
  return samples;
}

function writeBreath(
  output: Float32Array,
  startSec: number,
  hum: Required<HumOptions>,
  getRandom: Random,
): void {
  const { sampleRate } = hum;
  const amplitudes = hum.harmonicAmplitudes.filter(
    (_, index) => (index + 1) * hum.frequencyHz < 0.45 * sampleRate,
  );
  const gain = (10 ** (hum.levelDb / 20) * Math.SQRT2) / Math.hypot(...amplitudes);
  const driftCents = hum.driftCents * getRandom(-1, 1);
  const getPhaseStep = (timeSec: number): number => {
    const cents =
      driftCents +
      hum.jitterCents * getRandom(-1, 1) +
      hum.vibratoCents * Math.sin(2 * Math.PI * hum.vibratoHz * timeSec) -
      hum.onsetSlideCents * Math.exp(-timeSec / ONSET_TIME_CONSTANT_SEC) +
      hum.glideCents * ((startSec + timeSec) / hum.durationSec - 0.5);
    return (2 * Math.PI * hum.frequencyHz * 2 ** (cents / 1200)) / sampleRate;
  };

  const { length } = output;
  let phase = 0;
  let phaseStep = getPhaseStep(0);
  let creakGain = hum.creakDepth;
  for (let index = 0; index < length; index++) {
    const fadeGain = Math.min(1, Math.min(index, length - index) / (FADE_SEC * sampleRate));
    output[index] = gain * fadeGain * (1 + creakGain) * sumHarmonics(amplitudes, phase);
    phase += phaseStep;
    if (phase >= 2 * Math.PI) {
      phase -= 2 * Math.PI;
      phaseStep = getPhaseStep(index / sampleRate);
      creakGain = -creakGain;
    }
  }
}

/** Uses sin((n + 1)x) = 2 cos(x) sin(nx) - sin((n - 1)x) to avoid one sine per harmonic. */
function sumHarmonics(amplitudes: readonly number[], phase: number): number {
  const doubleCosine = 2 * Math.cos(phase);
  let previousSine = 0;
  let sine = Math.sin(phase);
  let sum = 0;
  for (const amplitude of amplitudes) {
    sum += amplitude * sine;
    const nextSine = doubleCosine * sine - previousSine;
    previousSine = sine;
    sine = nextSine;
  }
  return sum;
}
