import {
  buildSessionRequest,
  createPlaybackHarness,
  PLANNED_SEC,
  setUpPlaybackTests,
} from '../../test/support/createPlaybackHarness';

setUpPlaybackTests();

const { sound } = buildSessionRequest().config;

test('plays one pulse at each inhale and two at each exhale, on the audio clock', async () => {
  const { controller, vibrator, playSession } = createPlaybackHarness();
  const pulses: { pulseCount: number; atSec: number }[] = [];
  jest.spyOn(vibrator, 'playPulses').mockImplementation((pulseCount) => {
    pulses.push({ pulseCount, atSec: Math.floor(controller.getElapsedSec() * 10) / 10 });
  });

  await playSession(30, { vibration: true });

  expect(pulses).toEqual([
    { pulseCount: 1, atSec: 0 },
    { pulseCount: 2, atSec: 8 },
    { pulseCount: 1, atSec: 16 },
    { pulseCount: 2, atSec: 24 },
  ]);
});

test('plays no missed pulse after a late tick', async () => {
  const { audioOutput, vibrator, playSession } = createPlaybackHarness();
  await playSession(1, { vibration: true });

  await audioOutput.advanceClock(33, { withTicks: false });
  await audioOutput.advanceClock(1);

  expect(vibrator.pulseCounts).toEqual([1]);
});

test('plays a pulse whose tick is less than 1 s late', async () => {
  const { audioOutput, vibrator, playSession } = createPlaybackHarness();
  await playSession(7, { vibration: true });

  audioOutput.blockJavaScript(1.5);
  await audioOutput.advanceClock(0.1);

  expect(vibrator.pulseCounts).toEqual([1, 2]);
});

test('does not repeat the pulse of a phase after Resume', async () => {
  const { controller, audioOutput, vibrator, playSession } = createPlaybackHarness();
  await playSession(8, { vibration: true });

  controller.pauseSession();
  await audioOutput.advanceClock(20);
  controller.resumeSession();
  await audioOutput.advanceClock(1);

  expect(vibrator.pulseCounts).toEqual([1, 2]);
});

test('plays no pulse from the planned end onwards', async () => {
  const { vibrator, playSession } = createPlaybackHarness();
  const breath = { inhale: 5, hold1: 0, exhale: 5, hold2: 0 };

  await playSession(PLANNED_SEC + 10, { vibration: true, sound: { ...sound, breath } });

  expect(vibrator.pulseCounts).toHaveLength(PLANNED_SEC / 5);
});

test.each([
  ['with vibration off', { vibration: false }],
  [
    'without a breathing guide',
    { vibration: true, sound: { ...sound, breath: { ...sound.breath, exhale: 0 } } },
  ],
])('plays no pulse %s', async (_, overrides) => {
  const { vibrator, playSession } = createPlaybackHarness();

  await playSession(30, overrides);

  expect(vibrator.pulseCounts).toEqual([]);
});
