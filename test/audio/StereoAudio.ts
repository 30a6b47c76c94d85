import type { Recording } from './Recording';

export interface StereoAudio {
  sampleRate: number;
  left: Float32Array;
  right: Float32Array;
}

/** Receives audio in consecutive parts. */
export type AudioListener = (audio: StereoAudio) => void | Promise<void>;

/** Joins the parts that `streamAudio` renders from `recording`. */
export async function collectAudio(
  { sampleRate, currentTime }: Recording,
  streamAudio: (onAudio: AudioListener) => Promise<unknown>,
): Promise<StereoAudio> {
  const frameCount = Math.round(currentTime * sampleRate);
  const [left, right] = [new Float32Array(frameCount), new Float32Array(frameCount)];
  let frameIndex = 0;
  await streamAudio((part) => {
    left.set(part.left, frameIndex);
    right.set(part.right, frameIndex);
    frameIndex += part.left.length;
  });
  return { sampleRate, left, right };
}
