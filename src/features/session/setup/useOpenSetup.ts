import { router } from 'expo-router';
import { useStore } from 'jotai';

import { createSessionConfig, type SessionPlan } from '../../../domain/sessionConfig';
import { sessionDraftAtom } from '../../../state/sessionDraft';
import { settingsAtom } from '../../../state/settings';

/** Returns a function that opens Session setup for a plan, with the user's defaults. */
export function useOpenSetup(): (plan: SessionPlan) => void {
  const store = useStore();
  return (plan) => {
    store.set(sessionDraftAtom, createSessionConfig(plan, store.get(settingsAtom)));
    router.navigate('/setup');
  };
}
