import type { SoundConfig } from '../domain/sound';
import type { AudioStream } from '../services/audioOutput/AudioOutput';
import { createSoundPreview } from '../synthesis/createSoundPreview';
import type { PlayingSound } from '../synthesis/PlayingSound';
import { playNoteTone } from '../synthesis/playNoteTone';
import type { SynthesisContext } from '../synthesis/SynthesisContext';
import { closeStream } from './closeStream';
import { createSeed } from './createSeed';
import type { PreviewRequest, PreviewState } from './PreviewPlayer';

export interface Preview {
  updateSound: (sound: SoundConfig) => void;
  /** Reports `idle` at once, fades out, then releases the stream. */
  stopSound: () => void;
}

type PreviewSound = PlayingSound & { updateSound?: (sound: SoundConfig) => void };
type PreviewStep = Exclude<PreviewState, 'idle'>;

function playStepSound(
  context: SynthesisContext,
  request: PreviewRequest,
  step: PreviewStep,
  masterVolume: number,
): PreviewSound {
  if (request.kind === 'custom') {
    const { sound, output } = request;
    return createSoundPreview(context, { sound, output, masterVolume, seed: createSeed() });
  }
  return playNoteTone(context, {
    frequencyHz: request.frequencyHz,
    harmonicAmplitudes: request.kind === 'note' ? request.harmonicAmplitudes : null,
    channel: step === 'left' || step === 'right' ? step : 'both',
    masterVolume,
  });
}

/** Plays `request` on a running `stream`, and closes the stream when the sound ends. */
export function startPreview(
  stream: AudioStream,
  request: PreviewRequest,
  masterVolume: number,
  onStateChange: (state: PreviewState) => void,
): Preview {
  let lifecycle: 'playing' | 'fading' | 'released' = 'playing';
  let pendingSound: SoundConfig | null = null;
  let playingSound = playStep(request.kind === 'headphoneTest' ? 'left' : request.kind);

  function playStep(step: PreviewStep): PreviewSound {
    const stepSound = playStepSound(stream.context, request, step, masterVolume);
    stream.scheduleCallback(stepSound.silenceTime, () => {
      if (step === 'left' && lifecycle === 'playing') {
        stepSound.dispose();
        playingSound = playStep('right');
      } else {
        releasePreview();
      }
    });
    onStateChange(step);
    return stepSound;
  }

  function stopSound(): void {
    if (lifecycle !== 'playing') return;
    lifecycle = 'fading';
    stream.scheduleCallback(playingSound.fadeOut(), releasePreview);
    onStateChange('idle');
  }

  function releasePreview(): void {
    if (lifecycle === 'released') return;
    // A fading preview has reported `idle` already, and its successor may be playing.
    const isIdleReported = lifecycle === 'fading';
    lifecycle = 'released';
    playingSound.dispose();
    void closeStream(stream);
    if (!isIdleReported) onStateChange('idle');
  }

  // One update per tick keeps a slider drag from overflowing a param's event queue.
  stream.addTickListener(() => {
    if (pendingSound && lifecycle === 'playing') playingSound.updateSound?.(pendingSound);
    pendingSound = null;
  });
  stream.addInterruptionListener(releasePreview);
  stream.addDisconnectListener(releasePreview);

  return { stopSound, updateSound: (sound) => void (pendingSound = sound) };
}
