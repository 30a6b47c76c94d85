import { z } from 'zod';

import { LANGUAGES } from '../../src/domain/settings';
import { PURCHASE_SCENARIOS } from '../fakes/createFakePurchaseGateway';

/** The query parameters of the browser preview. */
export const previewOptionsSchema = z.object({
  store: z.enum(PURCHASE_SCENARIOS).optional(),
  /** `scripted` replaces the microphone and the file picker with fakes that previewControls drives. */
  devices: z.enum(['browser', 'scripted']).default('browser'),
  /** Replaces the stored data. */
  data: z.enum(['firstLaunch', 'empty', 'sample', 'noFreeSessions', 'plus']).optional(),
  language: z.enum(LANGUAGES).optional(),
  fontScale: z.coerce.number<number>().min(0.5).max(4).default(1),
  fault: z.enum(['database', 'render']).optional(),
});

export type PreviewOptions = z.output<typeof previewOptionsSchema>;
