import { loadEntitlement } from '../../src/database/entitlementRepository';
import type { SessionSnapshot } from '../../src/playback/SessionController';
import type { RecordingContext } from '../audio/RecordingContext';
import {
  buildSessionRequest,
  createPlaybackHarness,
  CUSTOM_PLAN,
  relaunchHarness,
  STORED_TRACK,
  type PlaybackHarness,
} from './createPlaybackHarness';
import { flushPromises } from './flushPromises';
import { COMMANDS, type Step } from './sessionSteps';

const MAX_FADE_SEC = 0.3;
/** A shorter span is a rounding error and holds no sample. */
const MIN_SPAN_SEC = 0.001;

/** Context time during which the session was paused and any fade was over. */
interface SilentSpan {
  context: RecordingContext;
  startSec: number;
  endSec: number;
}

export type SessionOutcome = Awaited<ReturnType<typeof runSessionSteps>>;

/** Runs `steps` without waiting between them, then settles, stops and reports what happened. */
export async function runSessionSteps(steps: Step[]) {
  const snapshots: SessionSnapshot[] = [];
  const transitions: string[] = [];
  const silentSpans: SilentSpan[] = [];
  let startedCount = 0;
  let settleOperations: (() => Promise<void>) | null = null;
  let harness = observeHarness(createPlaybackHarness());

  function observeHarness(newHarness: PlaybackHarness) {
    let previousState = 'none';
    let silenceStartSec = Infinity;
    newHarness.controller.addSnapshotListener(() => {
      const snapshot = newHarness.controller.getSnapshot();
      const state = snapshot?.state ?? 'none';
      if (snapshot) snapshots.push(snapshot);
      if (state === previousState) return;
      transitions.push(`${previousState} → ${state}`);
      previousState = state;

      const { context } = newHarness.audioOutput.getLastStream();
      const endSec = context.currentTime;
      if (endSec - silenceStartSec > MIN_SPAN_SEC)
        silentSpans.push({ context, startSec: silenceStartSec, endSec });
      silenceStartSec = state === 'paused' ? endSec + MAX_FADE_SEC : Infinity;
    });
    return newHarness;
  }

  async function runStep(step: Exclude<Step, { type: 'command' }>) {
    const { audioOutput, controller } = harness;
    switch (step.type) {
      case 'begin': {
        const plan = step.isCustom ? { ...CUSTOM_PLAN, backingTrack: STORED_TRACK } : {};
        void controller.beginSession(buildSessionRequest(plan)).then((result) => {
          if (result === 'started') startedCount += 1;
        });
        return;
      }
      case 'tick':
        // One late tick stands for a long span, which keeps the run quick.
        await flushPromises();
        audioOutput.blockJavaScript(step.durationSec - 0.1);
        return audioOutput.advanceClock(0.1);
      case 'emitInterruption':
      case 'emitDisconnect':
        // A native event is a task of its own, so it never lands between two microtasks.
        await flushPromises();
        audioOutput[step.type]();
        return;
      case 'microtasks':
        for (let index = 0; index < step.count; index += 1) await Promise.resolve();
        return;
      case 'deferOperations':
        settleOperations ??= audioOutput.deferOperations();
        return;
      case 'settleOperations':
        void settleOperations?.();
        settleOperations = null;
        return;
      case 'processDeath':
        harness = observeHarness(await relaunchHarness(harness));
        settleOperations = null;
    }
  }

  for (const step of steps) {
    // Awaiting a command would let a microtask run before the next one.
    if (step.type === 'command') COMMANDS[step.name](harness);
    else await runStep(step);
  }
  await runStep({ type: 'settleOperations' });
  await harness.audioOutput.advanceClock(MAX_FADE_SEC);

  const settledState = harness.controller.getSnapshot()?.state;
  const context = harness.audioOutput.streams.at(-1)?.context;
  const settledTime = context?.currentTime;
  await harness.audioOutput.advanceClock(0.1);
  const isClockAdvancing = context?.currentTime !== settledTime;

  harness.controller.stopSession();
  await harness.audioOutput.advanceClock(MAX_FADE_SEC);
  return {
    snapshots,
    transitions,
    silentSpans,
    startedCount,
    settledState,
    isClockAdvancing,
    resources: await harness.getResources(),
    records: await harness.loadRecords(),
    freeCustomUsed: (await loadEntitlement(harness.database)).freeCustomUsed,
  };
}
