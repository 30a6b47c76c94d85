import type { Output, SoundConfig } from '../domain/sound';
import { createFade, getEarliestTime, scheduleBreakpoints } from './automation';
import { createLayerMixer } from './createLayerMixer';
import { createOutputStage } from './createOutputStage';
import { describeLayers } from './describeLayers';
import type { StrikePlan } from './planStrikes';
import type { PlayingSound } from './PlayingSound';
import type { SynthesisContext } from './SynthesisContext';

export interface SoundPreviewOptions {
  sound: SoundConfig;
  output: Output;
  masterVolume: number;
  seed: number;
}

export interface SoundPreview extends PlayingSound {
  /** Changes the sound without a click. It can be called on every step of a dragged slider. */
  updateSound(sound: SoundConfig): void;
}

const SOUND_PREVIEW_SEC = 15;
const FADE_IN_SEC = 0.6;
const FADE_OUT_SEC = 1.5;

/** These ring even at level 0, so that raising a level is heard at once. */
const PREVIEW_STRIKES: StrikePlan = {
  bowls: [
    { sessionSec: 0.8, velocity: 0.9, bowlIndex: 0 },
    { sessionSec: 6.5, velocity: 0.8, bowlIndex: 1 },
    { sessionSec: 11.5, velocity: 0.8, bowlIndex: 2 },
  ],
  gong: [
    { sessionSec: 3.2, velocity: 0.8 },
    { sessionSec: 9, velocity: 0.7 },
  ],
};

/** Plays a session's layers for 15 s, with the bowls and the gong brought forward. */
export function createSoundPreview(
  context: SynthesisContext,
  { sound, output, masterVolume, seed }: SoundPreviewOptions,
): SoundPreview {
  const outputStage = createOutputStage(context, { output, masterVolume, isAudible: true });
  const envelope = context.createGain({ channelCount: 2, gain: 0 });
  outputStage.connectInput(envelope);

  const startTime = getEarliestTime(context);
  const silenceTime = startTime + SOUND_PREVIEW_SEC;
  scheduleBreakpoints(envelope.gain, startTime, [
    ...createFade(0, FADE_IN_SEC, [0, 1]),
    ...createFade(SOUND_PREVIEW_SEC - FADE_OUT_SEC, FADE_OUT_SEC, [1, 0]),
  ]);
  const mixer = createLayerMixer(context, {
    destination: envelope,
    timeline: { startTime, stopTime: silenceTime },
    seed,
    layers: describeLayers(sound, output, PREVIEW_STRIKES),
  });
  mixer.scheduleUntil(silenceTime);

  return {
    startTime,
    silenceTime,
    updateSound(nextSound) {
      mixer.setLayers(describeLayers(nextSound, output, PREVIEW_STRIKES));
      mixer.scheduleUntil(silenceTime);
    },
    fadeOut: () => outputStage.updateSettings({ isAudible: false }),
    dispose() {
      outputStage.dispose();
      mixer.dispose();
      envelope.disconnect();
    },
  };
}
