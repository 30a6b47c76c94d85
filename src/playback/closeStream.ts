import type { AudioStream } from '../services/audioOutput/AudioOutput';

/** Never rejects: the sound has already stopped, and a caller has no way to recover. */
export async function closeStream(stream: AudioStream): Promise<void> {
  try {
    await stream.close();
  } catch (error) {
    console.warn('AudioStream.close() failed.', error);
  }
}
