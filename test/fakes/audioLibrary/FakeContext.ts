import type { FakeAudioLibrary } from './fakeAudioLibrary';
import {
  FakeBufferSource,
  FakeFileSource,
  FakeGain,
  FakeMediaSource,
  FakeNode,
  RENDER_QUANTUM_FRAMES,
  type FileSourceOptions,
} from './fakeNodes';

/** AudioContextHostObject.cpp. */
export class FakeContext {
  readonly destination = new FakeNode();
  readonly gains: FakeGain[] = [];
  readonly fileSources: FakeFileSource[] = [];
  state: 'suspended' | 'running' | 'closed' = 'suspended';
  private readonly bufferSources: FakeBufferSource[] = [];
  private frameIndex = 0;

  constructor(
    private readonly library: FakeAudioLibrary,
    readonly sampleRate: number,
  ) {}

  get currentTime() {
    return this.frameIndex / this.sampleRate;
  }

  resume() {
    return this.changeState('context.resume', 'running');
  }

  suspend() {
    return this.changeState('context.suspend', 'suspended');
  }

  close() {
    return this.changeState('context.close', 'closed');
  }

  createGain(options: { gain?: number }) {
    const gain = new FakeGain(options);
    this.gains.push(gain);
    return gain;
  }

  createBufferSource() {
    const source = new FakeBufferSource(this.library.events);
    this.bufferSources.push(source);
    return source;
  }

  createFileSource(options: FileSourceOptions) {
    const duration = this.library.fileDurationsSec.get(options.source) ?? 0;
    const source = new FakeFileSource(this.library.events, options, duration, this.destination);
    this.fileSources.push(source);
    return source;
  }

  createMediaElementSource(fileSource: FakeFileSource) {
    return new FakeMediaSource(fileSource);
  }

  renderAudio(durationSec: number) {
    const endFrame = this.frameIndex + durationSec * this.sampleRate;
    while (this.state === 'running' && this.frameIndex < endFrame) {
      for (const source of this.bufferSources) {
        source.renderQuantum(this.frameIndex, this.sampleRate);
      }
      this.frameIndex += RENDER_QUANTUM_FRAMES;
    }
  }

  private async changeState(callName: string, nextState: typeof this.state) {
    await this.library.runOnNativeThread(callName);
    if (this.state === 'closed') throw new Error(`${callName} failed: the context is closed`);
    this.state = nextState;
  }
}
