import { createFade, getEarliestTime, scheduleBreakpoints } from './automation';
import { createRandom } from './createRandom';
import type { LayerGraph } from './LayerGraph';
import { getSpeakerPartials, SPEAKER_CUTOFF_HZ } from './layers/speakerHarmonics';
import { getHumPartials } from './layers/voiceResonance';
import { getVolumeGain, normalizePartials, TARGET_GAIN, type TonePartial } from './loudness';
import type { PlayingSound } from './PlayingSound';
import { startLayer } from './startLayer';
import type { SynthesisContext } from './SynthesisContext';
import { panToSide, renderWavetable } from './wavetable';

export interface NoteToneOptions {
  frequencyHz: number;
  /** The hum's spectrum, fundamental first. Null selects the default vowel. */
  harmonicAmplitudes: readonly number[] | null;
  channel: 'left' | 'right' | 'both';
  masterVolume: number;
}

const NOTE_TONE_SEC = 2.4;
const ATTACK_SEC = 0.25;
const RELEASE_SEC = 0.9;
const TUNING_TOLERANCE_HZ = 0.03;

function getNotePartials({ frequencyHz, harmonicAmplitudes }: NoteToneOptions): TonePartial[] {
  const hum = normalizePartials(frequencyHz, getHumPartials(frequencyHz, harmonicAmplitudes));
  if (frequencyHz >= SPEAKER_CUTOFF_HZ) return hum;
  const chord = { baseHz: frequencyHz, harmonyRatios: [3 / 2], timbre: 'warm' } as const;
  return normalizePartials(frequencyHz, [...hum, ...getSpeakerPartials(chord)]);
}

/** Plays a short hummed note that a phone's speaker can reproduce at any pitch. */
export function playNoteTone(context: SynthesisContext, options: NoteToneOptions): PlayingSound {
  const samples = renderWavetable({
    sampleRate: context.sampleRate,
    baseHz: options.frequencyHz,
    rootRatio: 1,
    toleranceHz: TUNING_TOLERANCE_HZ,
    partials: getNotePartials(options),
  });
  const channels = options.channel === 'both' ? [samples] : panToSide(samples, options.channel);
  const startTime = getEarliestTime(context);
  const silenceTime = startTime + NOTE_TONE_SEC;

  function buildGraph(graph: LayerGraph): void {
    const envelope = graph.addGain(graph.output);
    scheduleBreakpoints(envelope.gain, startTime, [
      ...createFade(0, ATTACK_SEC, [0, 1]),
      ...createFade(NOTE_TONE_SEC - RELEASE_SEC, RELEASE_SEC, [1, 0]),
    ]);
    graph.addLoop(envelope, channels);
  }

  const layer = startLayer(context, {
    timeline: { startTime, stopTime: silenceTime },
    random: createRandom(0, 'note'),
    gain: TARGET_GAIN * getVolumeGain(options.masterVolume),
    buildGraph,
  });
  layer.output.connect(context.destination);
  return { startTime, silenceTime, fadeOut: () => layer.fadeOut(), dispose: () => layer.dispose() };
}
