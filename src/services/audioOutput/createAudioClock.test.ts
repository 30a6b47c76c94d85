import fc from 'fast-check';

import { resetAudioLibrary } from '../../../test/fakes/audioLibrary/fakeAudioLibrary';
import { createAudioSession } from './createAudioSession';
import { createNativeAudioOutput } from './createNativeAudioOutput';

async function openStream() {
  const library = resetAudioLibrary();
  const stream = await createNativeAudioOutput(createAudioSession()).openStream();
  return { library, stream, context: library.getLastContext() };
}

// As on a locked Android phone, no JavaScript timer fires.
beforeAll(() => jest.useFakeTimers());

test('ticks about ten times per second of audio', async () => {
  const { stream, context } = await openStream();
  const onTick = jest.fn();
  stream.addTickListener(onTick);

  context.renderAudio(2.1);

  expect(onTick).toHaveBeenCalledTimes(20);
});

test('stops calling a removed tick listener', async () => {
  const { stream, context } = await openStream();
  const onTick = jest.fn();

  stream.addTickListener(onTick)();
  context.renderAudio(1);

  expect(onTick).not.toHaveBeenCalled();
});

test('calls a callback once, within 10 ms after its time and never before', async () => {
  await fc.assert(
    fc.asyncProperty(fc.double({ min: 0, max: 0.5, noNaN: true }), async (timeSec) => {
      const { stream, context } = await openStream();
      const delaysSec: number[] = [];
      stream.scheduleCallback(timeSec, () => delaysSec.push(stream.context.currentTime - timeSec));

      context.renderAudio(1);

      expect(delaysSec).toHaveLength(1);
      expect(delaysSec[0]).toBeGreaterThanOrEqual(0);
      expect(delaysSec[0]).toBeLessThan(0.01);
    }),
    { seed: 432, examples: [[128.5 / 48_000]] },
  );
});

test('calls a callback whose time has already passed', async () => {
  const { stream, context } = await openStream();
  const callback = jest.fn();
  context.renderAudio(2);

  stream.scheduleCallback(1, callback);
  context.renderAudio(0.01);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('does not call a cancelled callback', async () => {
  const { stream, context } = await openStream();
  const callback = jest.fn();

  stream.scheduleCallback(0.5, callback)();
  context.renderAudio(1);

  expect(callback).not.toHaveBeenCalled();
});

test('unregisters the native handler of a callback that has fired', async () => {
  const { library, stream, context } = await openStream();
  const initialHandlerCount = library.events.handlers.size;

  stream.scheduleCallback(0.5, jest.fn());
  context.renderAudio(1);

  expect(library.events.handlers.size).toBe(initialHandlerCount);
});
