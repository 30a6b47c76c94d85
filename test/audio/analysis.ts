import type { StereoAudio } from './StereoAudio';

export function convertGainToDecibels(gain: number) {
  return 20 * Math.log10(gain);
}

export function getRms(samples: Float32Array) {
  let sum = 0;
  for (let index = 0; index < samples.length; index++) sum += (samples[index] ?? 0) ** 2;
  return Math.sqrt(sum / samples.length);
}

export function getPeak(samples: Float32Array) {
  let peak = 0;
  for (let index = 0; index < samples.length; index++) {
    peak = Math.max(peak, Math.abs(samples[index] ?? 0));
  }
  return peak;
}

export function getStereoPeak({ left, right }: StereoAudio) {
  return Math.max(getPeak(left), getPeak(right));
}

/** Returns the largest difference between corresponding samples. */
export function getMaxDifference(first: Float32Array, second: Float32Array) {
  if (first.length !== second.length) {
    throw new RangeError(`Lengths differ: ${first.length} and ${second.length}`);
  }
  let difference = 0;
  for (let index = 0; index < first.length; index++) {
    difference = Math.max(difference, Math.abs((first[index] ?? 0) - (second[index] ?? 0)));
  }
  return difference;
}

/** Returns the amplitude and phase of the sine at `frequencyHz`, through a Hann window. */
function getTone(samples: Float32Array, sampleRate: number, frequencyHz: number) {
  const { length } = samples;
  const stepRad = (2 * Math.PI * frequencyHz) / sampleRate;
  let [real, imaginary] = [0, 0];
  for (let index = 0; index < length; index++) {
    const value = (samples[index] ?? 0) * (1 - Math.cos((2 * Math.PI * index) / length));
    real += value * Math.cos(stepRad * index);
    imaginary -= value * Math.sin(stepRad * index);
  }
  return {
    amplitude: (2 * Math.hypot(real, imaginary)) / length,
    phaseRad: Math.atan2(imaginary, real),
  };
}

export function getToneAmplitude(samples: Float32Array, sampleRate: number, frequencyHz: number) {
  return getTone(samples, sampleRate, frequencyHz).amplitude;
}

/** Measures the frequency of a tone within 1 Hz of `nearHz`, from its phase advance in 0.5 s. */
export function measureFrequency(samples: Float32Array, sampleRate: number, nearHz: number) {
  const shiftFrameCount = sampleRate / 2;
  const earlier = getTone(samples.subarray(0, -shiftFrameCount), sampleRate, nearHz);
  const later = getTone(samples.subarray(shiftFrameCount), sampleRate, nearHz);
  const extraCycleCount = (later.phaseRad - earlier.phaseRad) / (2 * Math.PI) - nearHz / 2;
  return nearHz + 2 * (extraCycleCount - Math.round(extraCycleCount));
}

/** Returns a view of `audio` between two times. */
export function sliceAudio(audio: StereoAudio, startSec: number, endSec = Infinity): StereoAudio {
  const { sampleRate, left, right } = audio;
  const [startFrame, endFrame] = [startSec, endSec].map((sec) => Math.round(sec * sampleRate));
  const slice = {
    sampleRate,
    left: left.subarray(startFrame, endFrame),
    right: right.subarray(startFrame, endFrame),
  };
  if (slice.left.length === 0) throw new RangeError(`No audio from ${startSec} to ${endSec} s`);
  return slice;
}
