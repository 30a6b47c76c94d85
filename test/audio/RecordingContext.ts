import type { SynthesisContext, SynthesisGainOptions } from '../../src/synthesis/SynthesisContext';
import { DESTINATION_ID, type NodeCall, type RecordedCall, type Recording } from './Recording';
import { RecordingBuffer, RecordingGain, RecordingNode, RecordingSource } from './RecordingNode';

/** The phone's engine queues these until it renders again, and blocks when the queue is full. */
const GRAPH_CALL_TYPES: NodeCall['type'][] = ['createGain', 'createSource', 'connect'];

/**
 * A context that records calls and renders nothing; the test advances its clock. It throws when a
 * call breaks a rule of the phone's engine. Either engine can render the recording afterwards.
 */
export class RecordingContext implements SynthesisContext, Recording {
  readonly destination: RecordingNode = new RecordingNode(this, DESTINATION_ID);
  readonly calls: RecordedCall[] = [];
  currentTime = 0;
  isSuspended = false;
  private readonly nodes: RecordingNode[] = [];

  constructor(readonly sampleRate = 48_000) {}

  /** Has no effect while the context is suspended. */
  advanceTime(durationSec: number) {
    if (!this.isSuspended) this.currentTime += durationSec;
  }

  suspend() {
    this.isSuspended = true;
  }

  resume() {
    this.isSuspended = false;
  }

  /** Counts the nodes that are connected, and the sources that have yet to stop. */
  getLiveNodeCount() {
    return this.nodes.filter((node) => node.isLive()).length;
  }

  createBuffer(channelCount: number, frameCount: number, sampleRate: number) {
    if (sampleRate !== this.sampleRate) {
      throw new RangeError(`The phone's engine does not resample ${sampleRate} Hz buffers`);
    }
    return new RecordingBuffer(channelCount, frameCount);
  }

  createBufferSource() {
    return this.addNode(new RecordingSource(this, this.nodes.length + 1), { type: 'createSource' });
  }

  createGain(options: SynthesisGainOptions) {
    const node = new RecordingGain(this, this.nodes.length + 1);
    return this.addNode(node, { type: 'createGain', ...options });
  }

  recordCall(nodeId: number, call: NodeCall) {
    if (this.isSuspended && GRAPH_CALL_TYPES.includes(call.type)) {
      throw new Error(`${call.type} was called while the context is suspended`);
    }
    this.calls.push({ ...call, nodeId, callTime: this.currentTime });
  }

  private addNode<Node extends RecordingNode>(node: Node, call: NodeCall) {
    this.recordCall(node.id, call);
    this.nodes.push(node);
    return node;
  }
}
