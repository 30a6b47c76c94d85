import type { FakeAudioLibrary } from './fakeAudioLibrary';
import { NO_SUBSCRIPTION } from './FakeEventRegistry';

interface CallbackOptions {
  sampleRate: number;
  channelCount: number;
  callbackId: string;
}

/** AudioRecorderHostObject.cpp. Failures resolve with a status; they never reject. */
export class FakeRecorder {
  callbackOptions: CallbackOptions | null = null;
  isRunning = false;
  private errorId = NO_SUBSCRIPTION;

  constructor(private readonly library: FakeAudioLibrary) {}

  setOnAudioReady(options: CallbackOptions) {
    this.callbackOptions = options;
    return { status: 'success' };
  }

  clearOnAudioReady() {
    if (this.isRunning) throw new Error('clearOnAudioReady raced with the audio thread');
    this.callbackOptions = null;
  }

  setOnError({ callbackId }: { callbackId: string }) {
    this.errorId = callbackId;
  }

  clearOnError() {
    this.errorId = NO_SUBSCRIPTION;
  }

  async start() {
    await this.library.runOnNativeThread('recorder.start');
    if (this.library.recorders.some((recorder) => recorder.isRunning)) {
      return { status: 'error', message: 'Another recording is already in progress' };
    }
    if (!this.library.hasInputDevice) return { status: 'error', message: 'No input device' };
    this.isRunning = true;
    return { status: 'success' };
  }

  async stop() {
    await this.library.runOnNativeThread('recorder.stop');
    if (!this.isRunning) return { status: 'error', message: 'Recorder is not in recording state.' };
    // The partial chunk is flushed.
    this.emitSamples(new Float32Array(100));
    this.isRunning = false;
    return { status: 'success' };
  }

  emitSamples(samples: Float32Array) {
    this.library.events.dispatchEvent(this.callbackOptions?.callbackId ?? NO_SUBSCRIPTION, {
      buffer: { length: samples.length, numberOfChannels: 1, getChannelData: () => samples },
    });
  }

  emitError(message: string) {
    this.library.events.dispatchEvent(this.errorId, { message });
  }
}
