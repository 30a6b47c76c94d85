import { createButterworthFilter, decimateSamples, getMeanSquare } from './filters';
import { MIN_PITCH_HZ, MIN_SEARCH_HZ } from './limits';
import { sumValues } from './pitchMath';

/** A frame of 2,048 samples every 512 samples at 44.1 kHz, kept as durations at other rates. */
const HOP_SEC = 512 / 44_100;
const HOPS_PER_FRAME = 4;

/** At a lower rate, the fourth harmonic of the highest notes aliases into the pass band. */
const MIN_FRAME_SAMPLE_RATE = 44_100 / 6;

/** Passes the second harmonic of most notes, and removes most aliasing and hiss. */
const LOW_PASS_HZ = 1500;

/** Moving the input history on every hop would take a sixth of the framer's time. */
const HOPS_PER_INPUT_SHIFT = 32;

/** The latest audio. The framer overwrites it with each hop. */
export interface Frame {
  /** Decimated and band-passed: `maxLag` samples of history, then the frame. */
  samples: Float64Array;
  sampleRate: number;
  maxLag: number;
  /** Mean square of the frame. */
  power: number;
  /** Returns a view of the last `inputHistoryLength` input samples, unfiltered. */
  getInputHistory: () => Float32Array;
}

/** Returns a function that takes chunks of any length and calls `onFrame` once per hop. */
export function createFramer(
  inputRate: number,
  inputHistoryLength: number,
  onFrame: (frame: Frame) => void,
): (chunk: Float32Array) => void {
  const factor = Math.floor(inputRate / MIN_FRAME_SAMPLE_RATE);
  const sampleRate = inputRate / factor;
  const hopLength = Math.round(HOP_SEC * sampleRate);
  const maxLag = Math.ceil(sampleRate / MIN_SEARCH_HZ) + 1;
  const samples = new Float64Array(maxLag + HOPS_PER_FRAME * hopLength);
  const hop = samples.subarray(-hopLength);
  const applyLowPass = createButterworthFilter('lowPass', LOW_PASS_HZ, sampleRate);
  const applyHighPass = createButterworthFilter('highPass', MIN_PITCH_HZ, sampleRate);
  const hopPowers: number[] = [];
  let hopCount = 0;

  const inputHopLength = hopLength * factor;
  const input = new Float32Array(inputHistoryLength + HOPS_PER_INPUT_SHIFT * inputHopLength);
  let writeIndex = inputHistoryLength;
  let hopEnd = writeIndex + inputHopLength;

  const getInputHistory = (): Float32Array => input.subarray(hopEnd - inputHistoryLength, hopEnd);
  const frame: Frame = { samples, sampleRate, maxLag, power: 0, getInputHistory };

  function processHop(): void {
    samples.copyWithin(0, hopLength);
    decimateSamples(input.subarray(hopEnd - inputHopLength, hopEnd), factor, hop);
    applyLowPass(hop);
    applyHighPass(hop);
    hopPowers[hopCount++ % HOPS_PER_FRAME] = getMeanSquare(hop);
    frame.power = sumValues(hopPowers) / HOPS_PER_FRAME;
    if (hopCount >= HOPS_PER_FRAME) onFrame(frame);
  }

  function startNextHop(): void {
    if (hopEnd === input.length) {
      input.set(getInputHistory());
      writeIndex = inputHistoryLength;
    }
    hopEnd = writeIndex + inputHopLength;
  }

  return (chunk) => {
    let offset = 0;
    while (offset < chunk.length) {
      const part = chunk.subarray(offset, offset + hopEnd - writeIndex);
      input.set(part, writeIndex);
      offset += part.length;
      writeIndex += part.length;
      if (writeIndex < hopEnd) return;
      processHop();
      startNextHop();
    }
  };
}
