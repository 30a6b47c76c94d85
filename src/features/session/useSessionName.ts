import type { SessionPlan } from '../../domain/sessionConfig';
import { useFormatters } from '../../i18n/useFormatters';

export function useSessionName({ mode, sequenceKey, preset }: SessionPlan): string {
  return useFormatters().formatSessionName(mode, sequenceKey, preset?.name ?? null);
}
