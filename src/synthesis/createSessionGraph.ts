import { getEarliestTime, glideToValue, scheduleBreakpoints } from './automation';
import { createLayerMixer } from './createLayerMixer';
import { createOutputStage } from './createOutputStage';
import { createRandom } from './createRandom';
import { describeLayers } from './describeLayers';
import { BELL_RING_SEC, buildBell } from './layers/bell';
import { getVolumeGain, TARGET_GAIN } from './loudness';
import { planStrikes } from './planStrikes';
import { END_FADE_SEC, getSessionEnvelope, getStrikeEndSec } from './sessionEnvelope';
import type { SessionGraph, SessionGraphOptions } from './SessionGraph';
import { type PlayingLayer, startLayer } from './startLayer';
import type { SynthesisContext } from './SynthesisContext';

/** Strikes are scheduled this far ahead, so JavaScript can stall that long without an effect. */
const LOOK_AHEAD_SEC = 10;
/** The synthesized sound peaks below 0.5, so even a full-scale track leaves the sum below 1. */
const MAX_BACKING_GAIN = 0.45;
const BELL_GAIN = 0.9 * TARGET_GAIN;

function getBackingGain(volume: number): number {
  return MAX_BACKING_GAIN * getVolumeGain(volume);
}

/** Schedules both bells at once. Returns null when neither is enabled. */
function startBell(
  context: SynthesisContext,
  startTime: number,
  options: SessionGraphOptions,
): PlayingLayer | null {
  const strikeTimesSec = [
    ...(options.startBell ? [0] : []),
    ...(options.endBell ? [options.durationSec] : []),
  ];
  if (strikeTimesSec.length === 0) return null;
  const bell = startLayer(context, {
    timeline: { startTime, stopTime: startTime + Math.max(...strikeTimesSec) + BELL_RING_SEC },
    random: createRandom(options.seed, 'bell'),
    gain: BELL_GAIN,
    buildGraph: (graph) => buildBell(graph, { baseHz: options.sound.baseHz, strikeTimesSec }),
  });
  bell.scheduleUntil(Infinity);
  return bell;
}

/**
 * layers ─────────┬→ envelope ─┬→ output stage → destination
 * backing track ──┘      bell ─┘
 */
export function createSessionGraph(
  context: SynthesisContext,
  options: SessionGraphOptions,
): SessionGraph {
  const { sound, durationSec, output, masterVolume, seed } = options;
  const strikes = planStrikes(sound, getStrikeEndSec(durationSec, sound.hasDecline), seed);
  const outputStage = createOutputStage(context, { output, masterVolume, isAudible: true });
  const startTime = getEarliestTime(context);
  const endTime = startTime + durationSec;

  const envelope = context.createGain({ channelCount: 2, gain: 0 });
  scheduleBreakpoints(envelope.gain, startTime, getSessionEnvelope(durationSec, sound.hasDecline));
  outputStage.connectInput(envelope);

  const bell = startBell(context, startTime, options);
  if (bell) outputStage.connectInput(bell.output);

  const backingGain = getBackingGain(options.backingVolume);
  const backingTrackInput = context.createGain({ channelCount: 2, gain: backingGain });
  backingTrackInput.connect(envelope);

  const mixer = createLayerMixer(context, {
    destination: envelope,
    timeline: { startTime, stopTime: endTime + END_FADE_SEC },
    seed,
    layers: describeLayers(sound, output, strikes),
  });

  function scheduleAhead(): void {
    mixer.scheduleUntil(context.currentTime + LOOK_AHEAD_SEC);
  }
  scheduleAhead();

  return {
    startTime,
    silenceTime: endTime + (options.endBell ? BELL_RING_SEC : END_FADE_SEC),
    backingTrackInput,
    scheduleAhead,
    setMasterVolume: (volume) => outputStage.updateSettings({ masterVolume: volume }),
    setBackingVolume: (volume) =>
      glideToValue(context, backingTrackInput.gain, getBackingGain(volume)),
    setOutput(nextOutput) {
      mixer.setLayers(describeLayers(sound, nextOutput, strikes));
      outputStage.updateSettings({ output: nextOutput });
    },
    fadeOut: () => outputStage.updateSettings({ isAudible: false }),
    mute: () => outputStage.mute(),
    fadeIn: () => outputStage.updateSettings({ isAudible: true }),
    dispose() {
      outputStage.dispose();
      mixer.dispose();
      bell?.dispose();
      backingTrackInput.disconnect();
      envelope.disconnect();
    },
  };
}
