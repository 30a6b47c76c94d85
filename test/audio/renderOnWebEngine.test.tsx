import { getToneAmplitude, getStereoPeak, sliceAudio } from './analysis';
import { playTestTrack } from './playTestTrack';
import { RecordingContext } from './RecordingContext';
import { renderOnWebEngine } from './renderOnWebEngine';

// Screen tests render audio under a platform preset, with the fake timers of renderRouter.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderTrackReleasedAt(releaseSec: number) {
  const context = new RecordingContext();
  const track = playTestTrack(context, context.destination, {
    leftHz: 300,
    rightHz: 500,
    amplitude: 0.5,
  });
  context.advanceTime(releaseSec);
  track.release();
  context.advanceTime(1);
  return renderOnWebEngine(context);
}

test('renders each channel of a recorded source', async () => {
  const { left, right, sampleRate } = sliceAudio(await renderTrackReleasedAt(1), 0, 0.9);

  expect(getToneAmplitude(left, sampleRate, 300)).toBeCloseTo(0.5);
  expect(getToneAmplitude(right, sampleRate, 500)).toBeCloseTo(0.5);
});

test('applies a call at the time at which it was recorded', async () => {
  const audio = await renderTrackReleasedAt(1);

  expect(getStereoPeak(sliceAudio(audio, 0.9, 0.99))).toBeCloseTo(0.5);
  expect(getStereoPeak(sliceAudio(audio, 1.01))).toBe(0);
});
