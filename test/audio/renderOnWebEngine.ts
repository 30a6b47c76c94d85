import { OfflineAudioContext } from 'node-web-audio-api';

import { createWebSynthesisContext } from '../../dev/browser/createWebSynthesisContext';
import type {
  SynthesisContext,
  SynthesisNode,
  SynthesisParam,
} from '../../src/synthesis/SynthesisContext';
import { DESTINATION_ID, isParamCall, type RecordedCall, type Recording } from './Recording';
import { cutAutomation, type ParamEvent, resolveAutomation } from './resolveAutomation';
import { type AudioListener, collectAudio, type StereoAudio } from './StereoAudio';

/** An offline context holds its whole output in memory, so a long recording is rendered in parts. */
const PART_SEC = 30;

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
  startSec: number,
): NodePorts {
  const node = context.createGain(options);
  const events = resolveAutomation(options.gain, calls.filter(isParamCall));
  for (const event of cutAutomation(events, startSec)) {
    scheduleEvent(node.gain, { ...event, time: event.time - startSec });
  }
  const disconnection = calls.find((call) => call.type === 'disconnect');
  if (!disconnection) return { input: node, output: node };

  const gate = context.createGain({ channelCount: options.channelCount, gain: 1 });
  gate.gain.setValueAtTime(0, Math.max(0, disconnection.callTime - startSec));
  node.connect(gate);
  return { input: node, output: gate };
}

function createSource(
  context: SynthesisContext,
  calls: RecordedCall[],
  startSec: number,
): NodePorts {
  const source = context.createBufferSource();
  let loopSec = 0;
  let stopTime = Infinity;
  for (const call of calls) {
    const isPlaying = stopTime > call.callTime;
    if (call.type === 'setBuffer') {
      const frameCount = call.channels[0]?.length ?? 0;
      const buffer = context.createBuffer(call.channels.length, frameCount, context.sampleRate);
      call.channels.forEach((samples, index) => buffer.copyToChannel(samples, index));
      source.buffer = buffer;
      loopSec = frameCount / context.sampleRate;
    }
    if (call.type === 'setLoop') source.loop = call.isLooping;
    if (call.type === 'setLoopEnd') source.loopEnd = call.loopEndSec;
    if (call.type === 'stop' && isPlaying) stopTime = Math.max(call.time, call.callTime);
    if (call.type === 'disconnect' && isPlaying) stopTime = call.callTime;
  }
  const start = calls.find((call) => call.type === 'start');
  if (start && stopTime > startSec) {
    const delaySec = Math.max(start.time, start.callTime) - startSec;
    source.start(Math.max(0, delaySec), (start.offsetSec + Math.max(0, -delaySec)) % loopSec);
    if (stopTime < Infinity) source.stop(stopTime - startSec);
  }
  return { input: source, output: source };
}

/**
 * Loops and gains have no memory, so any part can be rendered on its own. Everything is scheduled
 * in advance, because `suspend` races with `startRendering` in node-web-audio-api: a disconnection
 * is final, and becomes a stop or a closing gain.
 */
async function renderPart({ sampleRate, calls }: Recording, startSec: number, frameCount: number) {
  const offlineContext = new OfflineAudioContext(2, frameCount, sampleRate);
  const context = createWebSynthesisContext(offlineContext);
  const { destination } = context;
  const nodes = new Map([[DESTINATION_ID, { input: destination, output: destination }]]);

  for (const call of calls) {
    const getNodeCalls = () => calls.filter(({ nodeId }) => nodeId === call.nodeId);
    if (call.type === 'createGain') {
      nodes.set(call.nodeId, createGain(context, call, getNodeCalls(), startSec));
    } else if (call.type === 'createSource') {
      nodes.set(call.nodeId, createSource(context, getNodeCalls(), startSec));
    } else if (call.type === 'connect') {
      const [from, to] = [nodes.get(call.nodeId), nodes.get(call.destinationId)];
      if (!from || !to) throw new Error(`Node ${call.nodeId} or ${call.destinationId} is unknown`);
      from.output.connect(to.input);
    }
  }

  const buffer = await offlineContext.startRendering();
  const [left, right] = [new Float32Array(frameCount), new Float32Array(frameCount)];
  buffer.copyFromChannel(left, 0);
  buffer.copyFromChannel(right, 1);
  return { sampleRate, left, right };
}

/** Renders `recording` from time 0 to its current time on node-web-audio-api, part by part. */
export async function streamOnWebEngine(recording: Recording, onAudio: AudioListener) {
  const { sampleRate, currentTime } = recording;
  const frameCount = Math.round(currentTime * sampleRate);
  const partFrameCount = PART_SEC * sampleRate;
  for (let startFrame = 0; startFrame < frameCount; startFrame += partFrameCount) {
    const length = Math.min(partFrameCount, frameCount - startFrame);
    await onAudio(await renderPart(recording, startFrame / sampleRate, length));
  }
}

export function renderOnWebEngine(recording: Recording): Promise<StereoAudio> {
  return collectAudio(recording, (onAudio) => streamOnWebEngine(recording, onAudio));
}
