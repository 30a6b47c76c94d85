import { OfflineAudioContext } from 'node-web-audio-api';

import { createWebSynthesisContext } from '../../dev/browser/createWebSynthesisContext';
import type {
  SynthesisContext,
  SynthesisNode,
  SynthesisParam,
} from '../../src/synthesis/SynthesisContext';
import { DESTINATION_ID, isParamCall, type RecordedCall, type Recording } from './Recording';
import { type ParamEvent, resolveAutomation } from './resolveAutomation';
import type { StereoAudio } from './StereoAudio';

interface NodePorts {
  input: SynthesisNode;
  output: SynthesisNode;
}

function scheduleEvent(param: SynthesisParam, event: ParamEvent) {
  switch (event.type) {
    case 'setValue':
      return param.setValueAtTime(event.value, event.time);
    case 'linearRamp':
      return param.linearRampToValueAtTime(event.value, event.time);
    case 'setTarget':
      return param.setTargetAtTime(event.value, event.time, event.timeConstantSec);
    case 'setCurve':
      return param.setValueCurveAtTime(event.values, event.time, event.durationSec);
  }
}

function createGain(
  context: SynthesisContext,
  options: RecordedCall & { type: 'createGain' },
  calls: RecordedCall[],
): NodePorts {
  const node = context.createGain(options);
  for (const event of resolveAutomation(options.gain, calls.filter(isParamCall))) {
    scheduleEvent(node.gain, event);
  }
  const disconnection = calls.find((call) => call.type === 'disconnect');
  if (!disconnection) return { input: node, output: node };

  const gate = context.createGain({ channelCount: options.channelCount, gain: 1 });
  gate.gain.setValueAtTime(0, disconnection.callTime);
  node.connect(gate);
  return { input: node, output: gate };
}

function createSource(context: SynthesisContext, calls: RecordedCall[]): NodePorts {
  const source = context.createBufferSource();
  let stopTime = Infinity;
  for (const call of calls) {
    const isPlaying = stopTime > call.callTime;
    if (call.type === 'setBuffer') {
      const frameCount = call.channels[0]?.length ?? 0;
      const buffer = context.createBuffer(call.channels.length, frameCount, context.sampleRate);
      call.channels.forEach((samples, index) => buffer.copyToChannel(samples, index));
      source.buffer = buffer;
    }
    if (call.type === 'setLoop') source.loop = call.isLooping;
    if (call.type === 'setLoopEnd') source.loopEnd = call.loopEndSec;
    if (call.type === 'start') source.start(Math.max(call.time, call.callTime), call.offsetSec);
    if (call.type === 'stop' && isPlaying) stopTime = Math.max(call.time, call.callTime);
    if (call.type === 'disconnect' && isPlaying) stopTime = call.callTime;
  }
  const hasStarted = calls.some((call) => call.type === 'start');
  if (hasStarted && stopTime < Infinity) source.stop(stopTime);
  return { input: source, output: source };
}

/**
 * Schedules the whole recording in advance, because `suspend` races with `startRendering` in
 * node-web-audio-api. A disconnection is therefore final, and becomes a stop or a closing gain.
 */
export function createOfflineContext({ sampleRate, currentTime, calls }: Recording) {
  const frameCount = Math.max(1, Math.round(currentTime * sampleRate));
  const offlineContext = new OfflineAudioContext(2, frameCount, sampleRate);
  const context = createWebSynthesisContext(offlineContext);
  const { destination } = context;
  const nodes = new Map([[DESTINATION_ID, { input: destination, output: destination }]]);

  for (const call of calls) {
    const getNodeCalls = () => calls.filter(({ nodeId }) => nodeId === call.nodeId);
    if (call.type === 'createGain')
      nodes.set(call.nodeId, createGain(context, call, getNodeCalls()));
    if (call.type === 'createSource') nodes.set(call.nodeId, createSource(context, getNodeCalls()));
    if (call.type === 'connect') {
      const [from, to] = [nodes.get(call.nodeId), nodes.get(call.destinationId)];
      if (!from || !to) throw new Error(`Node ${call.nodeId} or ${call.destinationId} is unknown`);
      from.output.connect(to.input);
    }
  }
  return offlineContext;
}

/** Renders `recording` from time 0 to its current time on node-web-audio-api. */
export async function renderOnWebEngine(recording: Recording): Promise<StereoAudio> {
  const buffer = await createOfflineContext(recording).startRendering();
  const [left, right] = [new Float32Array(buffer.length), new Float32Array(buffer.length)];
  buffer.copyFromChannel(left, 0);
  buffer.copyFromChannel(right, 1);
  return { sampleRate: recording.sampleRate, left, right };
}
