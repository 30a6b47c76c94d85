import type { SoundConfig } from '../domain/sound';
import type { AudioOutput } from '../services/audioOutput/AudioOutput';
import { closeStream } from './closeStream';
import { createEmitter } from './createEmitter';
import type { PreviewPlayer, PreviewRequest, PreviewState } from './PreviewPlayer';
import { startPreview, type Preview } from './startPreview';

export function createPreviewPlayer(audioOutput: AudioOutput): PreviewPlayer {
  const stateEmitter = createEmitter();
  let state: PreviewState = 'idle';
  let currentPreview: Preview | null = null;
  /** The latest request whose stream is still opening. */
  let pendingPlay: { request: PreviewRequest } | null = null;

  function setState(nextState: PreviewState): void {
    if (state === nextState) return;
    state = nextState;
    stateEmitter.emitValue();
  }

  function stopPreview(): void {
    pendingPlay = null;
    currentPreview?.stopSound();
    currentPreview = null;
  }

  async function playPreview(request: PreviewRequest, masterVolume: number): Promise<void> {
    stopPreview();
    const play = { request };
    pendingPlay = play;
    const stream = await audioOutput.openStream();
    if (pendingPlay !== play) return closeStream(stream);
    pendingPlay = null;

    try {
      currentPreview = startPreview(stream, play.request, masterVolume, setState);
    } catch (error) {
      await closeStream(stream);
      throw error;
    }
  }

  function updateSound(sound: SoundConfig): void {
    if (pendingPlay?.request.kind === 'custom') {
      pendingPlay.request = { ...pendingPlay.request, sound };
    }
    currentPreview?.updateSound(sound);
  }

  return {
    playPreview,
    updateSound,
    stopPreview,
    getState: () => state,
    addStateListener: stateEmitter.addListener,
  };
}
