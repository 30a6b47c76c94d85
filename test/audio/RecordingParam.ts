import type { SynthesisParam } from '../../src/synthesis/SynthesisContext';
import type { ParamCall } from './Recording';

/** The phone's engine silently drops the events of a param beyond this count. */
const MAX_PENDING_EVENT_COUNT = 64;

function getEndTime(event: ParamCall): number {
  return event.type === 'setCurve' ? event.time + event.durationSec : event.time;
}

function overlapsCurve(event: ParamCall, curve: ParamCall): boolean {
  return (
    curve.type === 'setCurve' && event.time < getEndTime(curve) && getEndTime(event) > curve.time
  );
}

/** Records automation, and throws on any that the phone's engine would drop, refuse or misplay. */
export class RecordingParam implements SynthesisParam {
  private pendingEvents: ParamCall[] = [];

  constructor(
    private readonly clock: { readonly currentTime: number },
    private readonly recordCall: (call: ParamCall) => void,
  ) {}

  setValueAtTime(value: number, time: number) {
    this.addEvent({ type: 'setValue', value, time });
  }

  linearRampToValueAtTime(value: number, time: number) {
    const hasAnchor = this.pendingEvents.some(
      (event) => event.time >= this.clock.currentTime && event.time <= time,
    );
    if (!hasAnchor) throw new Error(`The ramp that ends at ${time} s has no pending anchor event`);
    this.addEvent({ type: 'linearRamp', value, time });
  }

  setTargetAtTime(value: number, time: number, timeConstantSec: number) {
    this.addEvent({ type: 'setTarget', value, time, timeConstantSec });
  }

  setValueCurveAtTime(values: Float32Array, time: number, durationSec: number) {
    if (values.length < 2 || !(durationSec > 0)) {
      throw new RangeError(`Invalid curve: ${values.length} values over ${durationSec} s`);
    }
    this.addEvent({ type: 'setCurve', values: values.slice(), time, durationSec });
  }

  cancelScheduledValues(time: number) {
    this.pendingEvents = this.pendingEvents.filter((event) => event.time < time);
    this.recordCall({ type: 'cancel', time });
  }

  private addEvent(event: ParamCall) {
    const { currentTime } = this.clock;
    if (!(event.time >= currentTime)) {
      throw new RangeError(`Event time ${event.time} s is before currentTime ${currentTime} s`);
    }
    if ('value' in event && !Number.isFinite(event.value)) {
      throw new RangeError(`Event value must be finite, received ${event.value}`);
    }
    this.pendingEvents = this.pendingEvents.filter((other) => getEndTime(other) >= currentTime);
    if (this.pendingEvents.length >= MAX_PENDING_EVENT_COUNT) {
      throw new Error(`A param holds at most ${MAX_PENDING_EVENT_COUNT} pending events`);
    }
    if (
      this.pendingEvents.some((other) => overlapsCurve(event, other) || overlapsCurve(other, event))
    ) {
      throw new Error(`The ${event.type} event at ${event.time} s overlaps a curve`);
    }
    this.pendingEvents.push(event);
    this.recordCall(event);
  }
}
