import type { SoundConfig } from '../../src/domain/sound';
import { TICK_INTERVAL_SEC } from '../../src/services/audioOutput/AudioOutput';
import { createSessionGraph } from '../../src/synthesis/createSessionGraph';
import type { SessionGraphOptions } from '../../src/synthesis/SessionGraph';
import { RecordingContext } from './RecordingContext';

export type RecordSessionOptions = Partial<SessionGraphOptions> & { sampleRate?: number };

/** Starts a session on a recording context: 20 minutes on headphones, at volume 100, no bells. */
export function recordSession(sound: SoundConfig, options: RecordSessionOptions = {}) {
  const context = new RecordingContext(options.sampleRate);
  const graph = createSessionGraph(context, {
    sound,
    durationSec: 20 * 60,
    output: 'headphones',
    startBell: false,
    endBell: false,
    masterVolume: 100,
    backingVolume: 100,
    seed: 1,
    ...options,
  });

  /** Advances the clock to the context time `time`, with the ticks of a running stream. */
  function playUntil(time: number) {
    while (context.currentTime < time) {
      context.currentTime = Math.min(time, context.currentTime + TICK_INTERVAL_SEC);
      graph.scheduleAhead();
    }
    return context;
  }

  return { context, graph, playUntil };
}
