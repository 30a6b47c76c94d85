import type { Page } from 'playwright-core';

declare global {
  var outputAnalysers: AnalyserNode[];
}

/** Runs in the page. Gives each new audio context one analyser per output channel. */
export function installOutputProbe() {
  const destinationDescriptor = Object.getOwnPropertyDescriptor(
    BaseAudioContext.prototype,
    'destination',
  );
  Object.defineProperty(AudioContext.prototype, 'destination', {
    get(this: AudioContext) {
      const probe = new GainNode(this, { channelCount: 2, channelCountMode: 'explicit' });
      const splitter = new ChannelSplitterNode(this, { numberOfOutputs: 2 });
      probe.connect(destinationDescriptor?.get?.call(this) as AudioNode);
      probe.connect(splitter);
      globalThis.outputAnalysers = [0, 1].map((channel) =>
        splitter.connect(new AnalyserNode(this, { fftSize: 32_768 }), channel),
      ) as AnalyserNode[];
      Object.defineProperty(this, 'destination', { value: probe });
      return probe;
    },
  });
}

/** Waits until the latest context has played for `timeSec`, then returns its last 0.7 s. */
export async function captureOutput(page: Page, timeSec: number) {
  await page.waitForFunction(
    (time) => (outputAnalysers[0]?.context.currentTime ?? 0) > time,
    timeSec,
  );
  // A running context would advance between the reads of the two channels.
  await page.evaluate(() => (outputAnalysers[0]?.context as AudioContext).suspend());
  const [left = [], right = []] = await page.evaluate(() =>
    outputAnalysers.map((analyser) => {
      const samples = new Float32Array(analyser.fftSize);
      analyser.getFloatTimeDomainData(samples);
      return Array.from(samples);
    }),
  );
  await page.evaluate(() => (outputAnalysers[0]?.context as AudioContext).resume());
  return { left: Float32Array.from(left), right: Float32Array.from(right), sampleRate: 48_000 };
}
