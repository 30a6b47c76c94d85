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

/** Returns the rest of a curve from `time`: a ramp to its next point, then the later points. */
function cutCurve(curve: ParamEvent & { type: 'setCurve' }, time: number): ParamEvent[] {
  const { values } = curve;
  const stepSec = curve.durationSec / (values.length - 1);
  const position = (time - curve.time) / stepSec;
  const nextIndex = Math.floor(position) + 1;
  const [previousValue = 0, nextValue = 0] = values.subarray(nextIndex - 1);
  const nextTime = curve.time + nextIndex * stepSec;
  const durationSec = (values.length - 1 - nextIndex) * stepSec;
  const events: ParamEvent[] = [
    { type: 'setValue', value: previousValue + (nextValue - previousValue) * (position % 1), time },
    { type: 'linearRamp', value: nextValue, time: nextTime },
  ];
  if (durationSec <= 0) return events;
  return [...events, { ...curve, values: values.slice(nextIndex), time: nextTime, durationSec }];
}

/** Returns the events that continue resolved `events` from `time`, in place of the earlier ones. */
export function cutAutomation(events: readonly ParamEvent[], time: number): ParamEvent[] {
  const pastEvents = events.filter((event) => event.time < time);
  const futureEvents = events.slice(pastEvents.length);
  const [current, anchor, next] = [pastEvents.at(-1), pastEvents.at(-2), futureEvents[0]];
  if (!current) return futureEvents;
  if (current.type === 'setCurve' && time < current.time + current.durationSec) {
    return [...cutCurve(current, time), ...futureEvents];
  }

  let value = getValueAfter(current, anchor?.type === 'setValue' ? anchor.value : 0, time);
  if (next?.type === 'linearRamp') {
    value += ((next.value - value) * (time - current.time)) / (next.time - current.time);
  }
  const continuedEvents = current.type === 'setTarget' ? [{ ...current, time }] : [];
  return [{ type: 'setValue', value, time }, ...continuedEvents, ...futureEvents];
}
