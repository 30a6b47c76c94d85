import fc from 'fast-check';

import {
  convertGainToDecibels,
  getMaxDifference,
  getStereoPeak,
  getToneAmplitude,
  sliceAudio,
} from '../../test/audio/analysis';
import { playTestTrack } from '../../test/audio/playTestTrack';
import { recordSession, type RecordSessionOptions } from '../../test/audio/recordSession';
import { renderOnWebEngine } from '../../test/audio/renderOnWebEngine';
import {
  getFullSound,
  getProgramSound,
  getTonalSound,
  HIGHEST_NOTE,
} from '../../test/audio/sounds';
import type { StereoAudio } from '../../test/audio/StereoAudio';
import { OUTPUTS } from '../domain/sound';
import { getBellFrequency } from './layers/bell';

const sound = getTonalSound(HIGHEST_NOTE);
const fullSound = getFullSound(HIGHEST_NOTE);
const TRACK_HZ = 3333;
const LONG_SESSION = { durationSec: 90 * 60, startBell: true, endBell: true };

function recordWithTrack(options: RecordSessionOptions = {}, sessionSound = sound) {
  const session = recordSession(sessionSound, { sampleRate: 8000, durationSec: 10, ...options });
  const track = { leftHz: TRACK_HZ, rightHz: TRACK_HZ + 100, amplitude: 1 };
  playTestTrack(session.context, session.graph.backingTrackInput, track);
  return session;
}

function getAmplitudeAt(audio: StereoAudio, startSec: number, frequencyHz: number) {
  return getToneAmplitude(
    sliceAudio(audio, startSec, startSec + 0.5).left,
    audio.sampleRate,
    frequencyHz,
  );
}

test('fades in over 4 s', async () => {
  const audio = await renderOnWebEngine(recordWithTrack().playUntil(6));

  const fullAmplitude = getAmplitudeAt(audio, 5.5, sound.baseHz);
  expect(getAmplitudeAt(audio, 1.8, sound.baseHz) / fullAmplitude).toBeCloseTo(0.5, 1);
  expect(getAmplitudeAt(audio, 4.1, sound.baseHz) / fullAmplitude).toBeCloseTo(1);
});

test('fades every layer and the track within 5 s of the end, without any tick', async () => {
  const { context } = recordWithTrack({}, fullSound);
  context.advanceTime(16);

  expect(getStereoPeak(sliceAudio(await renderOnWebEngine(context), 15.1))).toBe(0);
});

test('moving the sliders during the end fade does not cancel it', async () => {
  const { graph, playUntil } = recordWithTrack({ masterVolume: 20, backingVolume: 20 });
  playUntil(12);
  graph.setMasterVolume(100);
  graph.setBackingVolume(100);

  expect(getStereoPeak(sliceAudio(await renderOnWebEngine(playUntil(16)), 15.1))).toBe(0);
});

test('rings the same bell at the start and at the end, without any tick', async () => {
  const { context } = recordWithTrack({ startBell: true, endBell: true, durationSec: 15 });
  context.advanceTime(17);

  const audio = await renderOnWebEngine(context);

  const partialHz = getBellFrequency(sound.baseHz) * 2.76;
  expect(getAmplitudeAt(audio, 14.5, partialHz)).toBeLessThan(1e-4);
  expect(getAmplitudeAt(audio, 0.1, partialHz)).toBeGreaterThan(0.01);
  expect(
    getAmplitudeAt(audio, 15.1, partialHz) / getAmplitudeAt(audio, 0.1, partialHz),
  ).toBeCloseTo(1, 0);
});

test('the end bell rings past the fade, until silenceTime', async () => {
  const { graph, playUntil } = recordWithTrack({ endBell: true });

  const audio = await renderOnWebEngine(playUntil(graph.silenceTime + 1));

  expect(getStereoPeak(sliceAudio(audio, 15.1))).toBeGreaterThan(1e-3);
  expect(getStereoPeak(sliceAudio(audio, graph.silenceTime + 0.01))).toBe(0);
});

test('fadeOut silences the layers, the bell and the track within 0.3 s', async () => {
  const { graph, playUntil } = recordWithTrack({ startBell: true });
  playUntil(2);

  expect(graph.fadeOut()).toBeLessThanOrEqual(2.3);
  expect(getStereoPeak(sliceAudio(await renderOnWebEngine(playUntil(3)), 2.3))).toBe(0);
});

test('mute overrides a fade-in that has yet to begin', async () => {
  const { graph, playUntil } = recordWithTrack();
  playUntil(2);
  graph.fadeIn();
  graph.mute();

  expect(getStereoPeak(sliceAudio(await renderOnWebEngine(playUntil(3)), 2.001))).toBe(0);
});

test('a volume change after fadeOut is heard only after fadeIn', async () => {
  const { graph, playUntil } = recordWithTrack({ masterVolume: 0 });
  graph.fadeOut();
  graph.setMasterVolume(100);
  playUntil(5);
  graph.fadeIn();

  const audio = await renderOnWebEngine(playUntil(6));

  expect(getStereoPeak(sliceAudio(audio, 0, 5))).toBe(0);
  expect(getStereoPeak(sliceAudio(audio, 5.3))).toBeGreaterThan(0.1);
});

test('the backing volume changes only the track', async () => {
  const { graph, playUntil } = recordWithTrack();
  playUntil(5);
  graph.setBackingVolume(0);

  const audio = await renderOnWebEngine(playUntil(6));

  expect(getAmplitudeAt(audio, 5.5, TRACK_HZ)).toBeLessThan(1e-4);
  expect(getAmplitudeAt(audio, 5.5, sound.baseHz)).toBeCloseTo(
    getAmplitudeAt(audio, 4.5, sound.baseHz),
    3,
  );
});

test('a switch to the speaker continues as if the session had started there', async () => {
  const switchedSession = recordWithTrack({ durationSec: 60 }, fullSound);
  switchedSession.playUntil(13);
  switchedSession.graph.setOutput('speaker');
  const speakerSession = recordWithTrack({ durationSec: 60, output: 'speaker' }, fullSound);

  const switchedAudio = sliceAudio(await renderOnWebEngine(switchedSession.playUntil(15)), 13.3);
  const speakerAudio = sliceAudio(await renderOnWebEngine(speakerSession.playUntil(15)), 13.3);

  expect(getMaxDifference(switchedAudio.right, speakerAudio.right)).toBeLessThan(0.01);
});

describe('sleep', () => {
  const sleepSound = getProgramSound('sleep', HIGHEST_NOTE);

  test('declines by 12 dB over its last third', async () => {
    const audio = await renderOnWebEngine(
      recordWithTrack({ durationSec: 30 }, sleepSound).playUntil(31),
    );

    const getDeclineDb = (sec: number) =>
      convertGainToDecibels(
        getAmplitudeAt(audio, sec, TRACK_HZ) / getAmplitudeAt(audio, 5, TRACK_HZ),
      );
    expect(getDeclineDb(19.5)).toBeCloseTo(0, 0);
    expect(getDeclineDb(29.7)).toBeCloseTo(-12, 0);
  });

  test('has no strike in its last third', () => {
    const { calls } = recordSession(sleepSound, { durationSec: 2700 }).playUntil(2700);

    const strikeTimes = calls.flatMap((call) => (call.type === 'setTarget' ? [call.time] : []));

    expect(Math.max(...strikeTimes)).toBeGreaterThan(1600);
    expect(Math.max(...strikeTimes)).toBeLessThan(1801);
  });
});

test('creates no node after the start of a 90-minute session', () => {
  const { context, playUntil } = recordSession(fullSound, LONG_SESSION);
  const initialNodeCount = context.getLiveNodeCount();

  expect(playUntil(LONG_SESSION.durationSec).getLiveNodeCount()).toBe(initialNodeCount);
});

test('skips the strikes that a long stall missed', () => {
  const { context, graph } = recordSession(fullSound, LONG_SESSION);
  const initialCallCount = context.calls.length;
  context.advanceTime(600);

  graph.scheduleAhead();

  // One strike takes at most 12 calls, and the look-ahead holds at most two.
  expect(context.calls.length - initialCallCount).toBeLessThanOrEqual(24);
});

test.each(OUTPUTS)("the start with output %s fits the engine's queue of 1,024 events", (output) => {
  const { calls } = recordSession(fullSound, { ...LONG_SESSION, output }).context;

  // A new param enqueues two events. A source has two params; connections use another queue.
  const eventCounts: Record<string, number> = { createGain: 2, createSource: 4, connect: 0 };
  expect(calls.reduce((sum, { type }) => sum + (eventCounts[type] ?? 1), 0)).toBeLessThan(1024);
});

test('any sequence of calls obeys the engine rules and releases every node', () => {
  const actions = fc.array(fc.tuple(fc.nat(6), fc.nat(100), fc.constantFrom(0, 0.01, 0.3, 45)), {
    maxLength: 80,
  });

  fc.assert(
    fc.property(actions, (steps) => {
      const { context, graph } = recordSession(
        { ...fullSound, noise: 'off' },
        { durationSec: 300, sampleRate: 8000 },
      );
      for (const [actionIndex, volume, delaySec] of steps) {
        [
          () => graph.setMasterVolume(volume),
          () => graph.setBackingVolume(volume),
          () => graph.setOutput(volume % 2 === 0 ? 'speaker' : 'headphones'),
          () => graph.fadeOut(),
          () => graph.fadeIn(),
          () => graph.mute(),
          () => graph.scheduleAhead(),
        ][actionIndex]?.();
        context.advanceTime(delaySec);
      }
      context.suspend();
      graph.dispose();

      expect(context.getLiveNodeCount()).toBe(0);
    }),
    { seed: 1, numRuns: 30 },
  );
});
