import { getStereoPeak, getToneAmplitude, sliceAudio } from '../../test/audio/analysis';
import { renderOnWebEngine } from '../../test/audio/renderOnWebEngine';
import {
  createFakeAudioOutput,
  type FakeAudioOutput,
} from '../../test/fakes/createFakeAudioOutput';
import { flushPromises } from '../../test/support/flushPromises';
import { createRange } from '../domain/math';
import { DEFAULT_CUSTOM_SETTINGS } from '../domain/presets';
import { createCustomPlan } from '../domain/sessionConfig';
import { createPreviewPlayer } from './createPreviewPlayer';
import type { PreviewRequest, PreviewState } from './PreviewPlayer';

const { sound } = createCustomPlan(DEFAULT_CUSTOM_SETTINGS, null, null);
const NOTE_REQUEST: PreviewRequest = { kind: 'note', frequencyHz: 216, harmonicAmplitudes: null };
const TEST_REQUEST: PreviewRequest = { kind: 'headphoneTest', frequencyHz: 216 };
const CUSTOM_REQUEST: PreviewRequest = { kind: 'custom', sound, output: 'headphones' };

function createPreviewHarness() {
  const audioOutput = createFakeAudioOutput();
  const player = createPreviewPlayer(audioOutput);
  const states: PreviewState[] = [];
  player.addStateListener(() => states.push(player.getState()));
  return { audioOutput, player, states };
}

test.each([
  { request: NOTE_REQUEST, expectedStates: ['note', 'idle'] },
  { request: TEST_REQUEST, expectedStates: ['left', 'right', 'idle'] },
  { request: CUSTOM_REQUEST, expectedStates: ['custom', 'idle'] },
])(
  'a $request.kind preview runs to its end and closes its stream',
  async ({ request, expectedStates }) => {
    const { audioOutput, player, states } = createPreviewHarness();

    await player.playPreview(request, 70);
    await audioOutput.advanceClock(16, { withTicks: false });

    expect(states).toEqual(expectedStates);
    expect(audioOutput.getOpenStreamCount()).toBe(0);
  },
);

test('stopPreview reports idle at once, and closes the stream after a fade', async () => {
  const { audioOutput, player } = createPreviewHarness();
  await player.playPreview(CUSTOM_REQUEST, 70);

  player.stopPreview();
  await audioOutput.advanceClock(0.1);
  const duringFade = [player.getState(), audioOutput.getOpenStreamCount()];
  await audioOutput.advanceClock(0.2);

  expect([duringFade, audioOutput.getOpenStreamCount()]).toEqual([['idle', 1], 0]);
});

test('the headphone test plays no right tone after a stop at the end of the left one', async () => {
  const { audioOutput, player, states } = createPreviewHarness();
  await player.playPreview(TEST_REQUEST, 70);
  await audioOutput.advanceClock(2.3);

  player.stopPreview();
  await audioOutput.advanceClock(5);

  expect(states).toEqual(['left', 'idle']);
});

test.each(['emitInterruption', 'emitDisconnect'] as const)(
  '%s ends the preview without waiting for the audio clock',
  async (methodName) => {
    const { audioOutput, player } = createPreviewHarness();
    await player.playPreview(CUSTOM_REQUEST, 70);

    audioOutput[methodName]();
    await flushPromises();

    const liveNodeCount = audioOutput.getLastStream().context.getLiveNodeCount();
    expect([player.getState(), audioOutput.getOpenStreamCount(), liveNodeCount]).toEqual([
      'idle',
      0,
      0,
    ]);
  },
);

test('the end of a replaced preview does not affect its successor', async () => {
  const { audioOutput, player } = createPreviewHarness();
  await player.playPreview(NOTE_REQUEST, 70);

  await player.playPreview(CUSTOM_REQUEST, 70);
  await audioOutput.advanceClock(5);

  expect([player.getState(), audioOutput.getOpenStreamCount()]).toEqual(['custom', 1]);
});

test('plays only the last of two simultaneous requests', async () => {
  const { audioOutput, player, states } = createPreviewHarness();

  await Promise.all([player.playPreview(CUSTOM_REQUEST, 70), player.playPreview(NOTE_REQUEST, 70)]);

  expect([states, audioOutput.getOpenStreamCount()]).toEqual([['note'], 1]);
});

test('plays nothing when stopped while its stream opens', async () => {
  const { audioOutput, player, states } = createPreviewHarness();
  const pendingPlay = player.playPreview(NOTE_REQUEST, 70);

  player.stopPreview();
  await pendingPlay;

  expect([states, audioOutput.getOpenStreamCount()]).toEqual([[], 0]);
});

test('rejects when the system refuses audio', async () => {
  const { audioOutput, player } = createPreviewHarness();
  audioOutput.setRefusal('open', true);

  await expect(player.playPreview(NOTE_REQUEST, 70)).rejects.toThrow('refused');
});

describe('a custom preview', () => {
  const changedSound = { ...sound, binauralBeatHz: 25 };

  async function measureChangedBeatTone(audioOutput: FakeAudioOutput) {
    await audioOutput.advanceClock(2);
    const audio = sliceAudio(await renderOnWebEngine(audioOutput.getLastStream().context), 1, 2);
    const amplitude = getToneAmplitude(audio.right, audio.sampleRate, sound.baseHz + 25);
    return amplitude / getStereoPeak(audio);
  }

  test('follows the last of many changes made between two ticks', async () => {
    const { audioOutput, player } = createPreviewHarness();
    await player.playPreview(CUSTOM_REQUEST, 70);

    for (const bowls of createRange(101)) player.updateSound({ ...sound, bowls });
    player.updateSound(changedSound);

    expect(await measureChangedBeatTone(audioOutput)).toBeGreaterThan(0.1);
  });

  test('follows a change made while its stream opens', async () => {
    const { audioOutput, player } = createPreviewHarness();
    const pendingPlay = player.playPreview(CUSTOM_REQUEST, 70);

    player.updateSound(changedSound);
    await pendingPlay;

    expect(await measureChangedBeatTone(audioOutput)).toBeGreaterThan(0.1);
  });
});
