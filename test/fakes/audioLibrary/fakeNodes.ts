import { NO_SUBSCRIPTION, type FakeEventRegistry } from './FakeEventRegistry';

export const RENDER_QUANTUM_FRAMES = 128;

function createFakeParam(value: number) {
  const ignoreEvent = () => undefined;
  return {
    value,
    checkCurveExclusion: () => ({ status: 'success' }),
    setValueAtTime: ignoreEvent,
    linearRampToValueAtTime: ignoreEvent,
    setTargetAtTime: ignoreEvent,
    setValueCurveAtTime: ignoreEvent,
    cancelScheduledValues: ignoreEvent,
  };
}

export class FakeNode {
  readonly outputs = new Set<FakeNode>();

  connect(destination: FakeNode) {
    this.outputs.add(destination);
  }

  disconnect() {
    this.outputs.clear();
  }
}

export class FakeGain extends FakeNode {
  readonly gain;

  constructor(readonly options: { gain?: number }) {
    super();
    this.gain = createFakeParam(options.gain ?? 1);
  }
}

/** AudioScheduledSourceNode.cpp. */
class FakeSource extends FakeNode {
  protected endedId = NO_SUBSCRIPTION;
  protected positionId = NO_SUBSCRIPTION;

  constructor(protected readonly events: FakeEventRegistry) {
    super();
  }

  set onEnded(id: string) {
    this.endedId = this.events.replaceSubscription(this.endedId, id);
  }

  set onPositionChanged(id: string) {
    this.positionId = this.events.replaceSubscription(this.positionId, id);
  }
}

/** AudioBufferSourceNode.cpp. */
export class FakeBufferSource extends FakeSource {
  readonly detune = createFakeParam(0);
  readonly playbackRate = createFakeParam(1);
  loop = false;
  onPositionChangedInterval = 100;
  private startTime = Infinity;
  private stopTime = Infinity;
  private remainingFrames = 0;
  private framesSincePositionEvent = 0;

  setBuffer(buffer: { length: number }) {
    this.remainingFrames = buffer.length;
  }

  start(time: number) {
    this.startTime = time;
  }

  stop(time: number) {
    this.stopTime = time;
  }

  /** Events fire during the quantum, before the context's clock has advanced past it. */
  renderQuantum(firstFrame: number, sampleRate: number) {
    const startFrame = Math.max(firstFrame, Math.floor(this.startTime * sampleRate));
    const frameCount = firstFrame + RENDER_QUANTUM_FRAMES - startFrame;
    if (this.outputs.size === 0 || frameCount <= 0 || this.remainingFrames <= 0) return;

    if (this.framesSincePositionEvent > (this.onPositionChangedInterval / 1000) * sampleRate) {
      this.framesSincePositionEvent = 0;
      this.events.dispatchEvent(this.positionId, { value: 0 });
    }
    this.framesSincePositionEvent += RENDER_QUANTUM_FRAMES;
    if (!this.loop) this.remainingFrames -= frameCount;
    if (firstFrame >= this.stopTime * sampleRate) this.remainingFrames = 0;
    if (this.remainingFrames <= 0) this.events.dispatchEvent(this.endedId);
  }
}

export interface FileSourceOptions {
  source: string;
  loop: boolean;
}

/** AudioFileSourceNode.cpp. A file that fails to open still gives a node, with a duration of 0. */
export class FakeFileSource extends FakeSource {
  mediaSource: FakeMediaSource | null = null;
  isPlaying = false;
  private bufferingId = NO_SUBSCRIPTION;

  constructor(
    events: FakeEventRegistry,
    readonly options: FileSourceOptions,
    readonly duration: number,
    readonly contextDestination: FakeNode,
  ) {
    super(events);
  }

  set onBufferingStateChanged(id: string) {
    this.bufferingId = this.events.replaceSubscription(this.bufferingId, id);
  }

  get routedThroughMediaElement() {
    return this.mediaSource !== null;
  }

  start() {
    this.isPlaying = true;
  }

  pause() {
    this.isPlaying = false;
  }

  /** The nodes that receive the track's sound. */
  getAudibleOutputs() {
    return this.isPlaying ? [...(this.mediaSource ?? this).outputs] : [];
  }
}

/** MediaElementAudioSourceNode.cpp. */
export class FakeMediaSource extends FakeNode {
  constructor(private readonly fileSource: FakeFileSource) {
    super();
    fileSource.mediaSource = this;
  }

  override disconnect() {
    super.disconnect();
    this.fileSource.mediaSource = null;
    if (this.fileSource.isPlaying) this.fileSource.connect(this.fileSource.contextDestination);
  }
}
