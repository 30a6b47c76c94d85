import type { NodeCall, Recording } from '../audio/Recording';

const RENDER_QUANTUM_FRAME_COUNT = 128;

/** A command's name, then its arguments in the order in which harness/replay.cpp reads them. */
export type Command = [string, ...(number | string | Float32Array)[]];

export interface TimedCommand {
  timeSec: number;
  command: Command;
}

function getArguments(call: NodeCall): (number | Float32Array)[] {
  switch (call.type) {
    case 'createSource':
    case 'disconnect':
      return [];
    case 'createGain':
      return [call.channelCount, call.gain];
    case 'connect':
      return [call.destinationId];
    case 'setBuffer':
      return [call.channels.length, call.channels[0]?.length ?? 0, ...call.channels];
    case 'setLoop':
      return [Number(call.isLooping)];
    case 'setLoopEnd':
      return [call.loopEndSec];
    case 'start':
      return [call.time, call.offsetSec];
    case 'stop':
    case 'cancel':
      return [call.time];
    case 'setValue':
    case 'linearRamp':
      return [call.time, call.value];
    case 'setTarget':
      return [call.time, call.value, call.timeConstantSec];
    case 'setCurve':
      return [call.time, call.durationSec, call.values.length, call.values];
  }
}

function encodeCommand([name, ...values]: Command): Buffer[] {
  const encodedValues = values.map((value) =>
    typeof value === 'object'
      ? Buffer.from(value.buffer, value.byteOffset, value.byteLength)
      : Buffer.from(JSON.stringify(value)),
  );
  const separator = Buffer.from(' ');
  return [Buffer.from(`\n${name}`), ...encodedValues.flatMap((value) => [separator, value])];
}

/** Rounds a time down to the start of its render quantum, where the engine applies calls. */
function getQuantumFrame(timeSec: number, sampleRate: number) {
  const quantumIndex = Math.floor(Math.round(timeSec * sampleRate) / RENDER_QUANTUM_FRAME_COUNT);
  return quantumIndex * RENDER_QUANTUM_FRAME_COUNT;
}

/** Encodes the recorded calls and `extraCommands` in order of time, with rendering in between. */
export function createReplayScript(recording: Recording, extraCommands: TimedCommand[]): Buffer {
  const { sampleRate, currentTime, calls } = recording;
  const recordedCommands = calls.map((call): TimedCommand => ({
    timeSec: call.callTime,
    command: [call.type, call.nodeId, ...getArguments(call)],
  }));
  const commands = [...recordedCommands, ...extraCommands]
    .sort((first, second) => first.timeSec - second.timeSec)
    .flatMap(({ timeSec, command }): Command[] => [
      ['render', getQuantumFrame(timeSec, sampleRate)],
      command,
    ]);
  commands.push(['render', getQuantumFrame(currentTime, sampleRate) + RENDER_QUANTUM_FRAME_COUNT]);
  return Buffer.concat(commands.flatMap(encodeCommand));
}
