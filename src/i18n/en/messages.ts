import { backingTrack } from './backingTrack';
import { common } from './common';
import { custom } from './custom';
import { history } from './history';
import { onboarding } from './onboarding';
import { purchase } from './purchase';
import { sequences } from './sequences';
import { session } from './session';
import { settings } from './settings';
import { voice } from './voice';

export const messages = {
  backingTrack,
  common,
  custom,
  history,
  onboarding,
  purchase,
  sequences,
  session,
  settings,
  voice,
};
