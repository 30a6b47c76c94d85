import { createRange } from '../../src/domain/math';
import { RecordingContext } from './RecordingContext';

function createParam(context = new RecordingContext()) {
  return context.createGain({ channelCount: 1, gain: 0 }).gain;
}

test('refuses a 65th pending event', () => {
  const param = createParam();
  for (const time of createRange(64)) param.setValueAtTime(1, time);

  expect(() => param.setValueAtTime(1, 64)).toThrow(/64 pending events/);
});

test('refuses an event during a curve', () => {
  const param = createParam();
  param.setValueCurveAtTime(new Float32Array(2), 0, 10);

  expect(() => param.setValueAtTime(1, 5)).toThrow(/overlaps a curve/);
});

test('refuses a ramp without an anchor', () => {
  expect(() => createParam().linearRampToValueAtTime(1, 5)).toThrow(/anchor/);
});

test('refuses to create a node while suspended', () => {
  const context = new RecordingContext();
  context.suspend();

  expect(() => context.createBufferSource()).toThrow(/suspended/);
});

test('freezes its clock while suspended', () => {
  const context = new RecordingContext();
  context.suspend();

  context.advanceTime(1);

  expect(context.currentTime).toBe(0);
});

test('counts a disconnected source as live until it stops', () => {
  const context = new RecordingContext();

  context.createBufferSource().start(0, 0);

  expect(context.getLiveNodeCount()).toBe(1);
});
