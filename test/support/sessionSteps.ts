import fc from 'fast-check';

import type { PlaybackHarness } from './createPlaybackHarness';

export const COMMANDS = {
  pause: ({ controller }) => controller.pauseSession(),
  resume: ({ controller }) => controller.resumeSession(),
  stop: ({ controller }) => controller.stopSession(),
  dismiss: ({ controller }) => controller.dismissSession(),
  speaker: ({ controller }) => controller.setOutput('speaker'),
  headphones: ({ controller }) => controller.setOutput('headphones'),
  fullVolume: ({ controller }) => controller.setMasterVolume(100),
  refuseResume: ({ audioOutput }) => audioOutput.setRefusal('resume', true),
  allowResume: ({ audioOutput }) => audioOutput.setRefusal('resume', false),
} satisfies Record<string, (harness: PlaybackHarness) => void>;

export type Step =
  | { type: 'command'; name: keyof typeof COMMANDS }
  | { type: 'begin'; isCustom: boolean }
  | { type: 'tick'; durationSec: number }
  | { type: 'microtasks'; count: number }
  | { type: 'emitInterruption' | 'emitDisconnect' }
  | { type: 'deferOperations' | 'settleOperations' | 'processDeath' };

const BEGIN_STEP = fc.boolean().map((isCustom): Step => ({ type: 'begin', isCustom }));
const MICROTASK_STEP = fc
  .integer({ min: 1, max: 8 })
  .map((count): Step => ({ type: 'microtasks', count }));

function createCommandArbitrary(...names: (keyof typeof COMMANDS)[]) {
  return fc.constantFrom(...names).map((name): Step => ({ type: 'command', name }));
}

function createStepsArbitrary(tickDurationsSec: number[], maxLength: number) {
  const tickStep = fc
    .constantFrom(...tickDurationsSec)
    .map((durationSec): Step => ({ type: 'tick', durationSec }));
  const step = fc.oneof(
    { weight: 8, arbitrary: tickStep },
    { weight: 6, arbitrary: createCommandArbitrary('pause', 'resume', 'resume') },
    { weight: 2, arbitrary: createCommandArbitrary('stop', 'dismiss') },
    { weight: 2, arbitrary: createCommandArbitrary('speaker', 'headphones', 'fullVolume') },
    { weight: 1, arbitrary: createCommandArbitrary('refuseResume', 'allowResume') },
    {
      weight: 2,
      arbitrary: fc.constantFrom<Step>({ type: 'emitInterruption' }, { type: 'emitDisconnect' }),
    },
    {
      weight: 4,
      arbitrary: fc.constantFrom<Step>({ type: 'deferOperations' }, { type: 'settleOperations' }),
    },
    { weight: 3, arbitrary: BEGIN_STEP },
    { weight: 2, arbitrary: MICROTASK_STEP },
    { weight: 1, arbitrary: fc.constant<Step>({ type: 'processDeath' }) },
  );
  return fc.array(step, { maxLength, size: 'max' });
}

/** Long enough to reach the free-session threshold and the planned end. */
export const STEPS = fc
  .tuple(BEGIN_STEP, createStepsArbitrary([0.1, 0.2, 0.5, 5, 59.5, 150, 299.8], 40))
  .map(([beginStep, steps]) => [beginStep, ...steps]);

/** Short enough to render. The stream is slow to suspend, so it also renders while paused. */
export const SHORT_STEPS = fc
  .tuple(BEGIN_STEP, createStepsArbitrary([0.1, 0.5, 1], 20))
  .map(([beginStep, steps]): Step[] => [
    beginStep,
    { type: 'tick', durationSec: 1 },
    { type: 'deferOperations' },
    ...steps,
  ]);
