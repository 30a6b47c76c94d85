import {
  createPlaybackHarness,
  NO_RESOURCES,
  PLANNED_SEC,
  setUpPlaybackTests,
} from '../../test/support/createPlaybackHarness';

setUpPlaybackTests();

test('shows the name, the remaining time and the labels at Begin', async () => {
  const { playbackNotification, playSession } = createPlaybackHarness();

  await playSession(0);

  expect(playbackNotification.getContent()).toEqual({
    title: 'Focus',
    remainingText: '5 min left',
    elapsedSec: 0,
    durationSec: PLANNED_SEC,
    isPlaying: true,
    labels: { channel: 'Sessions', pause: 'Pause', resume: 'Resume', stop: 'Stop' },
  });
});

test('resends only when the remaining-time text changes', async () => {
  const { playbackNotification, playSession } = createPlaybackHarness();

  await playSession(150);

  expect(playbackNotification.shownContents).toMatchObject([
    { remainingText: '5 min left', elapsedSec: 0 },
    { remainingText: '4 min left', elapsedSec: 60 },
    { remainingText: '3 min left', elapsedSec: 120 },
  ]);
});

test('stays visible with the position while paused', async () => {
  const { audioOutput, playbackNotification, playSession } = createPlaybackHarness();
  await playSession(20);

  audioOutput.emitInterruption();
  await audioOutput.advanceClock(5);

  expect(playbackNotification.getContent()).toMatchObject({ isPlaying: false, elapsedSec: 20 });
});

test('restarts its position for a session that begins during the fade of Stop', async () => {
  const { controller, playbackNotification, playSession } = createPlaybackHarness();
  await playSession(20);
  controller.stopSession();

  await playSession(1);

  expect(playbackNotification.shownContents).toMatchObject([{ elapsedSec: 0 }, { elapsedSec: 0 }]);
});

test('its Pause, Resume and Stop actions control the session', async () => {
  const { controller, playbackNotification, playSession } = createPlaybackHarness();
  await playSession(20);

  const states = (['pause', 'resume', 'stop'] as const).map((action) => {
    playbackNotification.emitAction(action);
    return controller.getSnapshot()?.state;
  });

  expect(states).toEqual(['paused', 'playing', 'stopped']);
});

test('swiping the app away stops the session without waiting for the audio clock', async () => {
  const { playbackNotification, playSession, getResources, loadRecords } = createPlaybackHarness();
  await playSession(20);

  playbackNotification.emitAction('terminate');

  expect(await getResources()).toEqual(NO_RESOURCES);
  expect(await loadRecords()).toMatchObject([{ state: 'stopped', playedSeconds: 20 }]);
});

test('a failed update leaves the session playing, and the next update is sent', async () => {
  const { controller, playbackNotification, playSession } = createPlaybackHarness();
  jest.spyOn(playbackNotification, 'show').mockRejectedValueOnce(new Error('service refused'));

  await playSession(60);

  expect(controller.getSnapshot()?.state).toBe('playing');
  expect(playbackNotification.getContent()?.remainingText).toBe('4 min left');
});
