export type ParamCall =
  | { type: 'setValue'; value: number; time: number }
  | { type: 'linearRamp'; value: number; time: number }
  | { type: 'setTarget'; value: number; time: number; timeConstantSec: number }
  | { type: 'setCurve'; values: Float32Array; time: number; durationSec: number }
  | { type: 'cancel'; time: number };

export type NodeCall =
  | ParamCall
  | { type: 'createGain'; channelCount: 1 | 2; gain: number }
  | { type: 'createSource' }
  | { type: 'setBuffer'; channels: Float32Array<ArrayBuffer>[] }
  | { type: 'setLoop'; isLooping: boolean }
  | { type: 'setLoopEnd'; loopEndSec: number }
  | { type: 'start'; time: number; offsetSec: number }
  | { type: 'stop'; time: number }
  | { type: 'connect'; destinationId: number }
  | { type: 'disconnect' };

/** `callTime` is the audio clock's value when JavaScript made the call. */
export type RecordedCall = NodeCall & { nodeId: number; callTime: number };

export const DESTINATION_ID = 0;

/** Everything that an engine needs to reproduce a context's output up to `currentTime`. */
export interface Recording {
  readonly sampleRate: number;
  readonly currentTime: number;
  readonly calls: readonly RecordedCall[];
}

export function isParamCall(call: RecordedCall): call is RecordedCall & ParamCall {
  return ['setValue', 'linearRamp', 'setTarget', 'setCurve', 'cancel'].includes(call.type);
}
