import type { Scene } from '../Scene';
import { BACKING_TRACK_SCENES } from './backingTrackScenes';
import { CUSTOM_SCENES } from './customScenes';
import { PURCHASE_SCENES } from './purchaseScenes';
import { HISTORY_SCENES } from './historyScenes';
import { SESSION_SCENES } from './sessionScenes';
import { SETTINGS_SCENES } from './settingsScenes';
import { SHELL_SCENES } from './shellScenes';
import { VOICE_SCENES } from './voiceScenes';

export const ALL_SCENES: Scene[] = [
  ...SHELL_SCENES,
  ...VOICE_SCENES,
  ...SESSION_SCENES,
  ...CUSTOM_SCENES,
  ...HISTORY_SCENES,
  ...SETTINGS_SCENES,
  ...PURCHASE_SCENES,
  ...BACKING_TRACK_SCENES,
];
