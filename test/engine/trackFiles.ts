import { execFileSync } from 'node:child_process';

import type { SynthesisNode } from '../../src/synthesis/SynthesisContext';
import { DESTINATION_ID } from '../audio/Recording';
import { RecordingContext } from '../audio/RecordingContext';
import { RecordingNode } from '../audio/RecordingNode';
import type { TimedCommand } from './createReplayScript';
import { replayOnNativeEngine } from './nativeEngine';

/** Above the id of any recorded node. */
const FILE_NODE_ID = 1_000_000;

/** `ffmpegArguments` are separated by spaces. */
export function generateTrackFile(filePath: string, ffmpegArguments: string) {
  execFileSync('ffmpeg', ['-v', 'error', ...ffmpegArguments.split(' '), filePath]);
}

/** Does what `getAudioDuration` does on the phone. Returns null when the decoder refuses the file. */
export async function probeTrackDuration(filePath: string) {
  const [report] = await replayOnNativeEngine(new RecordingContext(), {
    extraCommands: [{ timeSec: 0, command: ['probe', filePath] }],
  });
  return report?.durationSec;
}

/** Returns the commands that stream a file in a loop. The harness then renders in real time. */
export function createTrackCommands(filePath: string, destination?: SynthesisNode): TimedCommand[] {
  const destinationId = destination instanceof RecordingNode ? destination.id : DESTINATION_ID;
  return [
    { timeSec: 0, command: ['startFile', FILE_NODE_ID, filePath] },
    { timeSec: 0, command: ['connect', FILE_NODE_ID, destinationId] },
  ];
}
