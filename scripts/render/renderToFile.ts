import { open } from 'node:fs/promises';

import type { Recording } from '../../test/audio/Recording';
import { recordSession } from '../../test/audio/recordSession';
import { streamOnWebEngine } from '../../test/audio/renderOnWebEngine';
import type { AudioListener } from '../../test/audio/StereoAudio';
import { buildHarness } from '../../test/engine/buildHarness';
import { replayOnNativeEngine } from '../../test/engine/nativeEngine';
import type { Engine, RenderRequest } from './parseRenderArguments';
import { encodeWavFrames, encodeWavHeader } from './wav';

const STREAMERS: Record<
  Engine,
  (recording: Recording, onAudio: AudioListener) => Promise<unknown>
> = {
  native: (recording, onAudio) => replayOnNativeEngine(recording, { onAudio }),
  web: streamOnWebEngine,
};

/** Streams the session, with its end fade and bell, to a WAV file. Progress runs from 0 to 1. */
export async function renderToFile(
  { engine, filePath, sound, ...options }: RenderRequest,
  onProgress: (progress: number) => void,
): Promise<void> {
  if (engine === 'native') buildHarness();
  const { graph, playUntil } = recordSession(sound, options);
  const recording = playUntil(graph.silenceTime);
  const frameCount = Math.round(recording.currentTime * recording.sampleRate);

  const file = await open(filePath, 'w');
  try {
    await file.writeFile(encodeWavHeader(recording.sampleRate, frameCount));
    let writtenFrameCount = 0;
    await STREAMERS[engine](recording, async (audio) => {
      await file.writeFile(encodeWavFrames(audio));
      writtenFrameCount += audio.left.length;
      onProgress(writtenFrameCount / frameCount);
    });
  } finally {
    await file.close();
  }
}
