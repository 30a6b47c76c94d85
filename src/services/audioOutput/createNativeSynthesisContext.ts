import { GainNode } from 'react-native-audio-api';
import type { AudioContext } from 'react-native-audio-api';

import type { SynthesisContext } from '../../synthesis/SynthesisContext';

export function createNativeSynthesisContext(context: AudioContext): SynthesisContext {
  return {
    sampleRate: context.sampleRate,
    destination: context.destination,
    get currentTime() {
      return context.currentTime;
    },
    createBuffer: (channelCount, frameCount, sampleRate) =>
      context.createBuffer(channelCount, frameCount, sampleRate),
    createBufferSource: () => context.createBufferSource(),
    // The library accepts channel options only in the constructor.
    createGain: (options) => new GainNode(context, { ...options, channelCountMode: 'explicit' }),
  };
}
