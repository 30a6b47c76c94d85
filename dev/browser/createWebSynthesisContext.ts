import type { SynthesisContext } from '../../src/synthesis/SynthesisContext';

/** Adapts a standard Web Audio context: a browser's, or one of node-web-audio-api. */
export function createWebSynthesisContext(context: BaseAudioContext): SynthesisContext {
  return {
    sampleRate: context.sampleRate,
    destination: context.destination,
    get currentTime() {
      return context.currentTime;
    },
    createBuffer: (channelCount, frameCount, sampleRate) =>
      context.createBuffer(channelCount, frameCount, sampleRate),
    createBufferSource: () => context.createBufferSource(),
    createGain({ channelCount, gain }) {
      const node = context.createGain();
      node.channelCount = channelCount;
      node.channelCountMode = 'explicit';
      node.gain.value = gain;
      return node;
    },
  };
}
