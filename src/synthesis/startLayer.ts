import { createRange } from '../domain/math';
import { getEarliestTime, glideToValue, repeatPeriod } from './automation';
import type { Random } from './createRandom';
import { type LayerGraph, MAX_CUE_DELAY_SEC, type Modulation, type Timeline } from './LayerGraph';
import type {
  SynthesisContext,
  SynthesisGain,
  SynthesisNode,
  SynthesisSource,
} from './SynthesisContext';
import type { Samples } from './wavetable';

export interface LayerOptions {
  timeline: Timeline;
  random: Random;
  gain: number;
  buildGraph: (graph: LayerGraph) => void;
}

export interface PlayingLayer {
  /** Not connected to anything yet. */
  readonly output: SynthesisGain;
  /** Schedules the cues that are due before the context time `endTime`. */
  scheduleUntil(endTime: number): void;
  /** Fades the layer out, stops its sources, and returns the context time of silence. */
  fadeOut(): number;
  dispose(): void;
}

interface Cue {
  time: number;
  scheduleEvents: (time: number) => void;
}

export function startLayer(context: SynthesisContext, options: LayerOptions): PlayingLayer {
  const { sampleRate } = context;
  const { startTime, stopTime } = options.timeline;
  const output = context.createGain({ channelCount: 2, gain: options.gain });
  const gains = [output];
  const sources: SynthesisSource[] = [];
  const cues: Cue[] = [];

  // Building takes time while the clock runs, so each node reads the clock for itself.
  function getNodeStartTime(): number {
    return Math.max(startTime, getEarliestTime(context));
  }

  function addGain(destination: SynthesisNode): SynthesisGain {
    const node = context.createGain({ channelCount: 2, gain: 0 });
    node.connect(destination);
    gains.push(node);
    return node;
  }

  // One curve covers the whole timeline: it cannot drift, and it needs no further JavaScript.
  function addModulatedGain(destination: SynthesisNode, modulation: Modulation): SynthesisGain {
    const { periodSec, pointsPerPeriod, getGain } = modulation;
    // Creation enqueues an event at the current time, which must not fall inside the curve.
    const node = addGain(destination);
    const time = getNodeStartTime();
    const period = createRange(pointsPerPeriod).map((index) =>
      getGain(time - startTime + (index * periodSec) / pointsPerPeriod),
    );
    const periodCount = Math.max(1, Math.ceil((stopTime - time) / periodSec));
    node.gain.setValueCurveAtTime(repeatPeriod(period, periodCount), time, periodCount * periodSec);
    return node;
  }

  function addLoop(destination: SynthesisNode, channels: readonly Samples[]): void {
    const frameCount = channels[0]?.length ?? 0;
    const buffer = context.createBuffer(channels.length, frameCount, sampleRate);
    channels.forEach((samples, channelIndex) => buffer.copyToChannel(samples, channelIndex));
    const source = context.createBufferSource();
    source.buffer = buffer;
    source.loop = true;
    // Assigning a buffer makes the phone's engine set loopEnd to its duration, which can round
    // down by a frame. 0 selects the whole buffer.
    source.loopEnd = 0;
    source.connect(destination);
    const startFrame = Math.round(getNodeStartTime() * sampleRate);
    const elapsedFrameCount = startFrame - Math.round(startTime * sampleRate);
    source.start(startFrame / sampleRate, (elapsedFrameCount % frameCount) / sampleRate);
    source.stop(stopTime);
    sources.push(source);
  }

  function stopSources(time: number): void {
    for (const source of sources) source.stop(Math.min(time, stopTime));
  }

  options.buildGraph({
    sampleRate,
    random: options.random,
    output,
    addGain,
    addModulatedGain,
    addLoop,
    addCue: (sessionSec, scheduleEvents) =>
      cues.push({ time: startTime + sessionSec, scheduleEvents }),
  });
  cues.sort((first, second) => first.time - second.time);
  let cueIndex = 0;

  return {
    output,
    scheduleUntil(endTime) {
      for (let cue = cues[cueIndex]; cue && cue.time <= endTime; cue = cues[++cueIndex]) {
        const time = Math.max(cue.time, getEarliestTime(context));
        if (time - cue.time <= MAX_CUE_DELAY_SEC) cue.scheduleEvents(time);
      }
    },
    fadeOut() {
      const silenceTime = glideToValue(context, output.gain, 0);
      stopSources(silenceTime);
      return silenceTime;
    },
    dispose() {
      stopSources(context.currentTime);
      for (const node of [...sources, ...gains]) node.disconnect();
    },
  };
}
