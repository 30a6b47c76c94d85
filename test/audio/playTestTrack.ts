import type { SynthesisContext, SynthesisNode } from '../../src/synthesis/SynthesisContext';

export interface TestTrack {
  /** Whole numbers, so that the one-second loop is seamless. */
  leftHz: number;
  rightHz: number;
  amplitude: number;
}

/** Loops a stereo pair of sines into `destination`, in place of a backing track's file. */
export function playTestTrack(
  context: SynthesisContext,
  destination: SynthesisNode,
  { leftHz, rightHz, amplitude }: TestTrack,
) {
  const { sampleRate } = context;
  const buffer = context.createBuffer(2, sampleRate, sampleRate);
  [leftHz, rightHz].forEach((frequencyHz, channelIndex) => {
    const samples = new Float32Array(sampleRate).map(
      (_, index) => amplitude * Math.sin((2 * Math.PI * frequencyHz * index) / sampleRate),
    );
    buffer.copyToChannel(samples, channelIndex);
  });
  const source = context.createBufferSource();
  source.buffer = buffer;
  source.loop = true;
  source.connect(destination);
  source.start(context.currentTime, 0);

  return {
    release: () => {
      source.stop(context.currentTime);
      source.disconnect();
    },
  };
}
