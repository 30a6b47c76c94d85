import { MICROPHONE_SAMPLE_RATE, type Microphone } from '../../src/services/microphone/Microphone';

const PROCESSOR_NAME = 'sample-forwarder';

const PROCESSOR_SOURCE = `registerProcessor('${PROCESSOR_NAME}', class extends AudioWorkletProcessor {
  process([[samples]]) {
    if (samples) this.port.postMessage(samples);
    return true;
  }
});`;

/** Speech processing treats a steady hum as noise and removes it. */
function openRawInput(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
  });
}

function closeInput(input: MediaStream): void {
  input.getTracks().forEach((track) => track.stop());
}

export function createBrowserMicrophone(): Microphone {
  return {
    async hasPermission() {
      return (await navigator.permissions.query({ name: 'microphone' })).state === 'granted';
    },

    async requestPermission() {
      try {
        closeInput(await openRawInput());
        return 'granted';
      } catch (error) {
        if (error instanceof DOMException && error.name === 'NotAllowedError') return 'blocked';
        throw error;
      }
    },

    openSystemSettings: () => Promise.reject(new Error('A page cannot open the browser settings')),

    async startCapture({ onSamples }) {
      const context = new AudioContext({ sampleRate: MICROPHONE_SAMPLE_RATE });
      await context.audioWorklet.addModule(
        `data:text/javascript,${encodeURIComponent(PROCESSOR_SOURCE)}`,
      );
      const input = await openRawInput();
      const forwarder = new AudioWorkletNode(context, PROCESSOR_NAME, {
        channelCount: 1,
        channelCountMode: 'explicit',
      });
      forwarder.port.onmessage = ({ data }: MessageEvent<Float32Array>) => onSamples(data);
      context.createMediaStreamSource(input).connect(forwarder).connect(context.destination);
      return {
        async stop() {
          if (!input.active) return;
          forwarder.port.onmessage = null;
          closeInput(input);
          await context.close();
        },
      };
    },
  };
}
