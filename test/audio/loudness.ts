import { getRms, getStereoPeak } from './analysis';
import type { StereoAudio } from './StereoAudio';

/** b0, b1, b2, a1 and a2 of a biquad filter. */
type Biquad = [number, number, number, number, number];

/** The two stages of ITU-R BS.1770's K-weighting at 48 kHz. */
const K_WEIGHTING: Biquad[] = [
  [1.53512485958697, -2.69169618940638, 1.19839281085285, -1.69065929318241, 0.73248077421585],
  [1, -2, 1, -1.99004745483398, 0.99007225036621],
];

/** The quality factors of a fourth-order Butterworth filter's stages. */
const BUTTERWORTH_Q_FACTORS = [0.5412, 1.3066];

function applyBiquad(samples: Float32Array, [b0, b1, b2, a1, a2]: Biquad) {
  const output = new Float32Array(samples.length);
  let [state1, state2] = [0, 0];
  for (let index = 0; index < samples.length; index++) {
    const input = samples[index] ?? 0;
    const value = b0 * input + state1;
    state1 = b1 * input - a1 * value + state2;
    state2 = b2 * input - a2 * value;
    output[index] = value;
  }
  return output;
}

function applyFilter({ sampleRate, left, right }: StereoAudio, stages: Biquad[]): StereoAudio {
  return {
    sampleRate,
    left: stages.reduce<Float32Array>(applyBiquad, left),
    right: stages.reduce<Float32Array>(applyBiquad, right),
  };
}

/** Applies a fourth-order Butterworth high-pass. */
export function applyHighPass(audio: StereoAudio, cutoffHz: number) {
  const angleRad = (2 * Math.PI * cutoffHz) / audio.sampleRate;
  const stages = BUTTERWORTH_Q_FACTORS.map((qualityFactor): Biquad => {
    const alpha = Math.sin(angleRad) / (2 * qualityFactor);
    const b0 = (1 + Math.cos(angleRad)) / 2 / (1 + alpha);
    return [b0, -2 * b0, b0, (-2 * Math.cos(angleRad)) / (1 + alpha), (1 - alpha) / (1 + alpha)];
  });
  return applyFilter(audio, stages);
}

/** Returns BS.1770 loudness in LUFS. It is ungated, which is the same for a continuous sound. */
export function measureLoudness(audio: StereoAudio) {
  if (audio.sampleRate !== 48_000) {
    throw new RangeError(`sampleRate must be 48000, received ${audio.sampleRate}`);
  }
  const { left, right } = applyFilter(audio, K_WEIGHTING);
  return -0.691 + 10 * Math.log10(getRms(left) ** 2 + getRms(right) ** 2);
}

/** Tones without a click stay below this level, -70 dBFS, in `getClickLevel`. */
export const MAX_CLICK_LEVEL = 3e-4;

/** Returns the peak above 12 kHz. The tones have nothing there, while any step has. */
export function getClickLevel(audio: StereoAudio) {
  return getStereoPeak(applyHighPass(applyHighPass(audio, 12_000), 12_000));
}
