import { clampNumber } from '../domain/math';
import { getPlannedSec } from '../domain/sessionConfig';
import type { AudioStream } from '../services/audioOutput/AudioOutput';
import { createSessionGraph } from '../synthesis/createSessionGraph';
import {
  createAudioTransport,
  type AudioTransport,
  type TransportListeners,
} from './createAudioTransport';
import { createGraphControls, type ControlValues } from './createGraphControls';
import { createSeed } from './createSeed';
import type { SessionRequest } from './SessionController';
import { startBackingTrack, type BackingTrackServices } from './startBackingTrack';

export interface SessionAudioOptions extends TransportListeners {
  services: BackingTrackServices;
  stream: AudioStream;
  request: SessionRequest;
  getControlValues: () => ControlValues;
  onBackingTrackFailure: () => void;
}

export interface SessionAudio extends AudioTransport {
  /** Reads the audio clock. The result equals the planned length exactly from the end onwards. */
  getElapsedSec: () => number;
}

/** Starts the graph and the backing track of one session on a running `stream`. */
export function createSessionAudio(options: SessionAudioOptions): SessionAudio {
  const { services, stream, request, getControlValues } = options;
  const { sound, startBell, endBell, backingTrack } = request.config;
  const durationSec = getPlannedSec(request.config);
  const graph = createSessionGraph(stream.context, {
    ...getControlValues(),
    sound,
    durationSec,
    startBell,
    endBell,
    seed: createSeed(),
  });
  const endTime = graph.startTime + durationSec;
  const applyControlValues = createGraphControls(graph, getControlValues());

  const transport = createAudioTransport(stream, graph, endTime, {
    onProgress: () => {
      applyControlValues(getControlValues());
      options.onProgress();
    },
    onResumeRefused: options.onResumeRefused,
    onClose: () => {
      options.onClose();
      releaseBackingTrack?.();
    },
  });

  const releaseBackingTrack =
    backingTrack &&
    startBackingTrack({
      services,
      stream,
      fileName: backingTrack.fileName,
      destination: graph.backingTrackInput,
      onFailure: options.onBackingTrackFailure,
    });

  function getElapsedSec(): number {
    const { currentTime } = stream.context;
    // Subtracting startTime from endTime can round to just below durationSec.
    if (currentTime >= endTime) return durationSec;
    return clampNumber(currentTime - graph.startTime, 0, durationSec);
  }

  return { ...transport, getElapsedSec };
}
