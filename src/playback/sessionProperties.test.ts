import fc from 'fast-check';

import { getStereoPeak, sliceAudio } from '../../test/audio/analysis';
import { renderOnWebEngine } from '../../test/audio/renderOnWebEngine';
import {
  NO_RESOURCES,
  PLANNED_SEC,
  setUpPlaybackTests,
} from '../../test/support/createPlaybackHarness';
import { runSessionSteps, type SessionOutcome } from '../../test/support/runSessionSteps';
import { SHORT_STEPS, STEPS } from '../../test/support/sessionSteps';
import { isTerminalState } from '../domain/sessionRecord';

setUpPlaybackTests();

const SEED = 432;

const LEGAL_TRANSITIONS = [
  'none → playing',
  'playing → paused',
  'playing → finished',
  'playing → stopped',
  'paused → playing',
  'paused → stopped',
  'finished → playing',
  'finished → none',
  'stopped → playing',
  'stopped → none',
];

/** Every property sees the same seeded sequences, so each sequence runs only once. */
const outcomes = new Map<string, SessionOutcome>();

function checkProperty(assertOutcome: (outcome: SessionOutcome) => void) {
  const property = fc.asyncProperty(STEPS, async (steps) => {
    const key = JSON.stringify(steps);
    const outcome = outcomes.get(key) ?? (await runSessionSteps(steps));
    outcomes.set(key, outcome);
    assertOutcome(outcome);
  });
  return fc.assert(property, { seed: SEED, numRuns: 150 });
}

test('exactly the legal state transitions occur', async () => {
  const observedTransitions = new Set<string>();

  await checkProperty(({ transitions }) => {
    expect(LEGAL_TRANSITIONS).toEqual(expect.arrayContaining(transitions));
    transitions.forEach((transition) => observedTransitions.add(transition));
  });

  expect(observedTransitions).toEqual(new Set(LEGAL_TRANSITIONS));
});

test('every started session has exactly one record, which ends closed', async () => {
  await checkProperty(({ records, startedCount }) => {
    expect(records.map(({ state }) => isTerminalState(state))).toEqual(
      Array(startedCount).fill(true),
    );
  });
});

test('played time never exceeds planned time', async () => {
  await checkProperty(({ records, snapshots }) => {
    const playedTimes = [...records, ...snapshots].map(({ playedSeconds }) => playedSeconds);
    expect(Math.max(0, ...playedTimes)).toBeLessThanOrEqual(PLANNED_SEC);
  });
});

test('the free counter equals the number of custom sessions that reached 60 s', async () => {
  await checkProperty(({ records, freeCustomUsed }) => {
    const countedRecords = records.filter(
      ({ mode, playedSeconds }) => mode === 'custom' && playedSeconds >= 60,
    );
    expect(freeCustomUsed).toBe(countedRecords.length);
  });
});

test('the audio clock advances if and only if the settled state is playing', async () => {
  await checkProperty(({ settledState, isClockAdvancing }) => {
    if (settledState === 'playing' || settledState === 'paused') {
      expect(isClockAdvancing).toBe(settledState === 'playing');
    }
  });
});

test('Stop releases every resource', async () => {
  await checkProperty(({ resources }) => expect(resources).toEqual(NO_RESOURCES));
});

test('no sample sounds while paused, apart from the 0.3 s fade of Pause', async () => {
  let checkedSec = 0;
  const property = fc.asyncProperty(SHORT_STEPS, async (steps) => {
    const { silentSpans } = await runSessionSteps(steps);
    for (const context of new Set(silentSpans.map((span) => span.context))) {
      const audio = await renderOnWebEngine(context);
      for (const { startSec, endSec } of silentSpans.filter((span) => span.context === context)) {
        expect(getStereoPeak(sliceAudio(audio, startSec, endSec))).toBeLessThan(1e-4);
        checkedSec += endSec - startSec;
      }
    }
  });

  await fc.assert(property, { seed: SEED, numRuns: 60 });

  expect(checkedSec).toBeGreaterThan(5);
});
