/**
 * The part of the Web Audio API that synthesis uses: looped buffers and gains. Both engines' own
 * nodes satisfy these interfaces, so an adapter only has to construct them.
 */
export interface SynthesisContext {
  readonly sampleRate: number;
  /** The audio clock in seconds. It is frozen while the context is suspended. */
  readonly currentTime: number;
  readonly destination: SynthesisNode;
  createBuffer(channelCount: number, frameCount: number, sampleRate: number): SynthesisBuffer;
  createBufferSource(): SynthesisSource;
  /**
   * Creates a gain with `channelCountMode: 'explicit'`. In any other mode the phone's engine
   * processes its input in place, which corrupts a signal that has two destinations.
   */
  createGain(options: SynthesisGainOptions): SynthesisGain;
}

export interface SynthesisGainOptions {
  /** 1 mixes a stereo input down to mono. */
  channelCount: 1 | 2;
  gain: number;
}

export interface SynthesisNode {
  connect(destination: SynthesisNode): unknown;
  disconnect(): void;
}

export interface SynthesisGain extends SynthesisNode {
  readonly gain: SynthesisParam;
}

export interface SynthesisSource extends SynthesisNode {
  buffer: SynthesisBuffer | null;
  loop: boolean;
  loopEnd: number;
  start(time: number, offsetSec: number): void;
  stop(time: number): void;
}

export interface SynthesisBuffer {
  copyToChannel(samples: Float32Array<ArrayBuffer>, channelIndex: number): void;
}

export interface SynthesisParam {
  setValueAtTime(value: number, time: number): unknown;
  linearRampToValueAtTime(value: number, endTime: number): unknown;
  setTargetAtTime(target: number, time: number, timeConstantSec: number): unknown;
  setValueCurveAtTime(values: Float32Array, time: number, durationSec: number): unknown;
  cancelScheduledValues(time: number): unknown;
}
