import { createButterworthFilter, decimateSamples, getMeanSquare } from './filters';
import { MIN_PITCH_HZ, MIN_SEARCH_HZ } from './limits';
import { sumValues } from './pitchMath';

/** A frame of 2,048 samples every 512 samples at 44.1 kHz, kept as durations at other rates. */
const HOP_SEC = 512 / 44_100;
const HOPS_PER_FRAME = 4;

const TARGET_FRAME_RATE_HZ = 44_100 / 8;

/** Passes the second harmonic of most notes, and removes most aliasing and hiss. */
const LOW_PASS_HZ = 1600;

/** The latest audio. The framer overwrites it with each hop. */
export interface Frame {
  /** Decimated and band-passed: `maxLag` samples of history, then the frame. */
  samples: Float64Array;
  sampleRate: number;
  maxLag: number;
  /** Mean square of the frame. */
  power: number;
  /** The last `inputHistoryLength` input samples, unfiltered. */
  inputHistory: Float32Array;
}

/** Returns a function that takes chunks of any length and calls `onFrame` once per hop. */
export function createFramer(
  inputRate: number,
  inputHistoryLength: number,
  onFrame: (frame: Frame) => void,
): (chunk: Float32Array) => void {
  const factor = Math.round(inputRate / TARGET_FRAME_RATE_HZ);
  const sampleRate = inputRate / factor;
  const hopLength = Math.round(HOP_SEC * sampleRate);
  const maxLag = Math.ceil(sampleRate / MIN_SEARCH_HZ) + 1;
  const samples = new Float64Array(maxLag + HOPS_PER_FRAME * hopLength);
  const inputHistory = new Float32Array(inputHistoryLength);
  const frame: Frame = { samples, sampleRate, maxLag, power: 0, inputHistory };

  const hop = samples.subarray(-hopLength);
  const inputHop = inputHistory.subarray(-hopLength * factor);
  const applyLowPass = createButterworthFilter('lowPass', LOW_PASS_HZ, sampleRate);
  const applyHighPass = createButterworthFilter('highPass', MIN_PITCH_HZ, sampleRate);
  const hopPowers: number[] = [];
  let hopCount = 0;
  let pendingCount = 0;

  function processHop(): void {
    decimateSamples(inputHop, factor, hop);
    applyLowPass(hop);
    applyHighPass(hop);
    hopPowers[hopCount++ % HOPS_PER_FRAME] = getMeanSquare(hop);
    frame.power = sumValues(hopPowers) / HOPS_PER_FRAME;
    if (hopCount >= HOPS_PER_FRAME) onFrame(frame);
    samples.copyWithin(0, hop.length);
    inputHistory.copyWithin(0, inputHop.length);
  }

  return (chunk) => {
    let offset = 0;
    while (offset < chunk.length) {
      const part = chunk.subarray(offset, offset + inputHop.length - pendingCount);
      inputHop.set(part, pendingCount);
      offset += part.length;
      pendingCount = (pendingCount + part.length) % inputHop.length;
      if (pendingCount === 0) processHop();
    }
  };
}
