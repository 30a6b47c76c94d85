import type { ParamCall } from './Recording';

export type ParamEvent = Exclude<ParamCall, { type: 'cancel' }>;

function removeCancelledEvents(calls: readonly ParamCall[]) {
  let events: ParamEvent[] = [];
  for (const call of calls) {
    if (call.type === 'cancel') events = events.filter((event) => event.time < call.time);
    else events.push(call);
  }
  return events.sort((first, second) => first.time - second.time);
}

function getValueAfter(event: ParamEvent, startValue: number, time: number) {
  if (event.type === 'setCurve') return event.values.at(-1) ?? startValue;
  if (event.type !== 'setTarget') return event.value;
  const remainingShare = Math.exp((event.time - time) / event.timeConstantSec);
  return event.value + (startValue - event.value) * remainingShare;
}

/**
 * Returns the events that take effect, with the current value set before each `setTarget`. Without
 * that, node-web-audio-api 1.0 extrapolates a future `setTarget` backwards, up to infinity.
 */
export function resolveAutomation(initialValue: number, calls: readonly ParamCall[]) {
  let value = initialValue;
  let previousEvent: ParamEvent | undefined;
  return removeCancelledEvents(calls).flatMap((event): ParamEvent[] => {
    if (previousEvent) value = getValueAfter(previousEvent, value, event.time);
    previousEvent = event;
    if (event.type !== 'setTarget') return [event];
    return [{ type: 'setValue', value, time: event.time }, event];
  });
}
