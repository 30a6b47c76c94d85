import type { AudioStream } from '../services/audioOutput/AudioOutput';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { SessionGraph } from '../synthesis/SessionGraph';
import { closeStream } from './closeStream';
import { createCoalescedTask } from './createCoalescedTask';

/** `fade` waits for the audio clock. `immediate` also works while that clock is frozen. */
export type SilenceMode = 'fade' | 'immediate';

export interface TransportListeners {
  /** The stream is running and audible, so the listener may change the graph. */
  onProgress: () => void;
  onResumeRefused: () => void;
  /** The sound has ended permanently. It is called once, before the stream closes. */
  onClose: () => void;
}

/** Commands take effect in any order and at any time; the last one wins until `closeAudio`. */
export interface AudioTransport {
  resumeAudio: () => void;
  suspendAudio: (mode: SilenceMode) => void;
  closeAudio: (mode: SilenceMode) => void;
}

/** Moves a running `stream` to the requested state, with one asynchronous call at a time. */
export function createAudioTransport(
  stream: AudioStream,
  graph: SessionGraph,
  endTime: number,
  listeners: TransportListeners,
): AudioTransport {
  let targetState: 'running' | 'suspended' | 'closed' = 'running';
  let soundState: 'audible' | 'fading' | 'muted' | 'disposed' = 'audible';
  let cancelFadeCallback: Unsubscribe | undefined;
  let isSuspended = false;
  let commandCount = 0;

  const reconcileStream = createCoalescedTask(async () => {
    if (soundState !== 'muted') return;
    if (targetState === 'closed') return releaseStream();
    // After an interruption, iOS restarts only a stream that has been suspended in between.
    if (!isSuspended) await suspendStream();
    if (targetState === 'running') await resumeStream();
  });

  async function resumeStream(): Promise<void> {
    // A command that arrives meanwhile queues its own run, which makes this result obsolete.
    const initialCommandCount = commandCount;
    isSuspended = false;
    try {
      await stream.resume();
      if (commandCount !== initialCommandCount) return;
      fadeInGraph();
    } catch (error) {
      console.warn('AudioStream.resume() failed.', error);
      if (commandCount === initialCommandCount) listeners.onResumeRefused();
    }
  }

  async function suspendStream(): Promise<void> {
    try {
      await stream.suspend();
      isSuspended = true;
    } catch (error) {
      console.warn('AudioStream.suspend() failed; the graph stays muted.', error);
    }
  }

  async function releaseStream(): Promise<void> {
    soundState = 'disposed';
    try {
      listeners.onClose();
      graph.dispose();
    } catch (error) {
      console.warn('Releasing the session graph failed.', error);
    }
    await closeStream(stream);
  }

  function fadeInGraph(): void {
    cancelFadeCallback?.();
    soundState = 'audible';
    graph.fadeIn();
    handleClockEvent();
  }

  function muteGraph(): void {
    cancelFadeCallback?.();
    if (soundState === 'audible' || soundState === 'fading') {
      soundState = 'muted';
      graph.mute();
    }
    void reconcileStream();
  }

  function silenceAudio(nextTargetState: 'suspended' | 'closed', mode: SilenceMode): void {
    commandCount += 1;
    if (targetState !== 'closed') targetState = nextTargetState;
    if (mode === 'immediate' || soundState === 'muted') {
      muteGraph();
    } else if (soundState === 'audible') {
      soundState = 'fading';
      cancelFadeCallback = stream.scheduleCallback(graph.fadeOut(), muteGraph);
    }
  }

  function resumeAudio(): void {
    if (targetState !== 'suspended') return;
    commandCount += 1;
    targetState = 'running';
    if (soundState === 'fading') fadeInGraph();
    else void reconcileStream();
  }

  function handleClockEvent(): void {
    if (soundState !== 'audible') return;
    listeners.onProgress();
    if (stream.context.currentTime >= graph.silenceTime) silenceAudio('closed', 'immediate');
    else graph.scheduleAhead();
  }

  stream.addTickListener(handleClockEvent);
  // The end and the release must not depend on ticks, which can be late or missing.
  stream.scheduleCallback(endTime, handleClockEvent);
  stream.scheduleCallback(graph.silenceTime, handleClockEvent);

  return {
    resumeAudio,
    suspendAudio: (mode) => silenceAudio('suspended', mode),
    closeAudio: (mode) => silenceAudio('closed', mode),
  };
}
