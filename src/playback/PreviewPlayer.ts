import type { Output, SoundConfig } from '../domain/sound';
import type { Unsubscribe } from '../services/Unsubscribe';

export type PreviewRequest =
  | { kind: 'note'; frequencyHz: number; harmonicAmplitudes: readonly number[] | null }
  | { kind: 'headphoneTest'; frequencyHz: number }
  | { kind: 'custom'; sound: SoundConfig; output: Output };

/** What is sounding. The headphone test reports `left`, then `right`. */
export type PreviewState = 'idle' | 'note' | 'left' | 'right' | 'custom';

/** Plays one short sound at a time, outside any session. */
export interface PreviewPlayer {
  /** Replaces the current preview. Resolves once it sounds; rejects when audio is unavailable. */
  playPreview: (request: PreviewRequest, masterVolume: number) => Promise<void>;
  /** Makes a playing `custom` preview follow the controls. Otherwise it has no effect. */
  updateSound: (sound: SoundConfig) => void;
  stopPreview: () => void;
  getState: () => PreviewState;
  addStateListener: (listener: () => void) => Unsubscribe;
}
