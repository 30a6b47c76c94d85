import type { Database } from '@nozbe/watermelondb';

import { loadEntitlement } from '../database/entitlementRepository';
import { canStartCustomSession } from '../domain/entitlement';
import type { SessionMode } from '../domain/sessionConfig';
import type { AudioStream } from '../services/audioOutput/AudioOutput';
import type { Services } from '../services/Services';
import type { BeginResult } from './SessionController';

export interface SessionResources {
  stream: AudioStream;
  usesFreeSession: boolean;
}

type BeginFailure = Exclude<BeginResult, 'started' | 'busy'>;
type CustomAccess = 'unlimited' | 'free' | 'limitReached' | 'entitlementLoadFailed';

async function loadCustomAccess(database: Database): Promise<CustomAccess> {
  try {
    const entitlement = await loadEntitlement(database);
    if (!canStartCustomSession(entitlement)) return 'limitReached';
    return entitlement.plusOwned ? 'unlimited' : 'free';
  } catch (error) {
    console.warn('Loading the entitlement failed.', error);
    return 'entitlementLoadFailed';
  }
}

/**
 * Does the asynchronous part of Begin. The stream opens last, so that no interruption or disconnect
 * can pass before the session listens to it.
 */
export async function prepareSession(
  services: Pick<Services, 'audioOutput' | 'database'>,
  mode: SessionMode,
): Promise<SessionResources | BeginFailure> {
  const access = mode === 'custom' ? await loadCustomAccess(services.database) : 'unlimited';
  if (access === 'limitReached' || access === 'entitlementLoadFailed') return access;

  try {
    const stream = await services.audioOutput.openStream();
    return { stream, usesFreeSession: access === 'free' };
  } catch (error) {
    console.warn('AudioOutput.openStream() failed.', error);
    return 'audioUnavailable';
  }
}
