import type {
  SynthesisBuffer,
  SynthesisGain,
  SynthesisNode,
  SynthesisSource,
} from '../../src/synthesis/SynthesisContext';
import type { NodeCall } from './Recording';
import { RecordingParam } from './RecordingParam';

export interface CallRecorder {
  readonly currentTime: number;
  recordCall(nodeId: number, call: NodeCall): void;
}

export class RecordingBuffer implements SynthesisBuffer {
  readonly channels: Float32Array<ArrayBuffer>[];

  constructor(channelCount: number, frameCount: number) {
    this.channels = Array.from({ length: channelCount }, () => new Float32Array(frameCount));
  }

  copyToChannel(samples: Float32Array, channelIndex: number) {
    const channel = this.channels[channelIndex];
    if (!channel) throw new RangeError(`channelIndex ${channelIndex} is out of range`);
    if (samples.byteLength !== samples.buffer.byteLength) {
      throw new Error("samples must not be a subarray: the phone's engine ignores its bounds");
    }
    channel.set(samples);
  }
}

export class RecordingNode implements SynthesisNode {
  readonly destinations = new Set<RecordingNode>();

  constructor(
    protected readonly recorder: CallRecorder,
    readonly id: number,
  ) {}

  connect(destination: SynthesisNode) {
    if (!(destination instanceof RecordingNode) || destination.recorder !== this.recorder) {
      throw new Error(`Node ${this.id} and its destination belong to different contexts`);
    }
    this.recordCall({ type: 'connect', destinationId: destination.id });
    this.destinations.add(destination);
  }

  disconnect() {
    this.recordCall({ type: 'disconnect' });
    this.destinations.clear();
  }

  /** Whether the engine would still process or retain the node. */
  isLive() {
    return this.destinations.size > 0;
  }

  protected recordCall(call: NodeCall) {
    this.recorder.recordCall(this.id, call);
  }
}

export class RecordingGain extends RecordingNode implements SynthesisGain {
  readonly gain = new RecordingParam(this.recorder, (call) => this.recordCall(call));
}

/** `buffer`, `loop` and `loopEnd` are write-only, because synthesis never reads them. */
export class RecordingSource extends RecordingNode implements SynthesisSource {
  private hasStarted = false;
  private stopTime = Infinity;

  set buffer(buffer: SynthesisBuffer | null) {
    if (!(buffer instanceof RecordingBuffer))
      throw new TypeError('buffer must be a RecordingBuffer');
    this.recordCall({ type: 'setBuffer', channels: buffer.channels.map((data) => data.slice()) });
  }

  set loop(isLooping: boolean) {
    this.recordCall({ type: 'setLoop', isLooping });
  }

  set loopEnd(loopEndSec: number) {
    this.recordCall({ type: 'setLoopEnd', loopEndSec });
  }

  start(time: number, offsetSec: number) {
    if (this.hasStarted) throw new Error(`Source ${this.id} was started twice`);
    if (!(time >= 0 && offsetSec >= 0)) {
      throw new RangeError(`time ${time} s and offsetSec ${offsetSec} s must not be negative`);
    }
    this.hasStarted = true;
    this.recordCall({ type: 'start', time, offsetSec });
  }

  stop(time: number) {
    if (!this.hasStarted) throw new Error(`Source ${this.id} was stopped before start`);
    this.stopTime = time;
    this.recordCall({ type: 'stop', time });
  }

  override isLive() {
    return super.isLive() || (this.hasStarted && this.stopTime > this.recorder.currentTime);
  }
}
