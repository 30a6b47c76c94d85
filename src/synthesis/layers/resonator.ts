import { type LayerGraph, MAX_CUE_DELAY_SEC } from '../LayerGraph';
import { getNormalizingGain, type TonePartial } from '../loudness';
import type { SynthesisParam } from '../SynthesisContext';
import { renderWavetable, type Samples, scaleSamples } from '../wavetable';

export interface Strike {
  sessionSec: number;
  /** Peak amplitude, from 0 to 1. */
  velocity: number;
}

/** Partials that share one envelope. */
export interface PartialGroup {
  partials: TonePartial[];
  attackSec: number;
  /** Time to fall by 60 dB. */
  decaySec: number;
}

export interface ResonatorOptions {
  fundamentalHz: number;
  groups: readonly PartialGroup[];
  /** Each partial is split into a pair whose distance is drawn from this range. */
  beatRangeHz: readonly [number, number];
  /** From -0.5 (left) to 0.5 (right). */
  pan: number;
  /** In ascending order of time. */
  strikes: readonly Strike[];
}

const TUNING_TOLERANCE_HZ = 0.1;
/** Amplitude of a pair's upper tone relative to its lower one. The beat is then 8 dB deep. */
const UPPER_TONE_GAIN = 0.43;
/** A pair's tones lean to opposite sides, so that its beat also moves between the ears. */
const LOWER_TONE_PAN = -0.15;
const UPPER_TONE_PAN = 0.45;
const ATTACK_TIME_CONSTANT_COUNT = 4;
const TIME_CONSTANTS_PER_60_DB = Math.log(1000);
/** The envelope is cut to 0 after this many decay times, at -75 dB, before it turns subnormal. */
const RING_DECAY_COUNT = 1.25;

/** Returns the time from a strike until `group` is silent. */
export function getRingSec({ attackSec, decaySec }: PartialGroup): number {
  return attackSec + decaySec * RING_DECAY_COUNT;
}

function renderPannedSine(
  { sampleRate }: LayerGraph,
  frequencyHz: number,
  amplitude: number,
  pan: number,
): Samples[] {
  const panAngleRad = ((pan + 1) * Math.PI) / 4;
  const left = renderWavetable({
    sampleRate,
    baseHz: frequencyHz,
    rootRatio: 1,
    toleranceHz: TUNING_TOLERANCE_HZ,
    partials: [{ ratio: 1, amplitude: amplitude * Math.SQRT2 * Math.cos(panAngleRad) }],
  });
  return [left, scaleSamples(left, Math.tan(panAngleRad))];
}

/** Both stages start from the current value, so a strike on a ringing resonator does not click. */
function scheduleStrike(
  envelope: SynthesisParam,
  group: PartialGroup,
  time: number,
  velocity: number,
): void {
  envelope.setTargetAtTime(velocity, time, group.attackSec / ATTACK_TIME_CONSTANT_COUNT);
  envelope.setTargetAtTime(0, time + group.attackSec, group.decaySec / TIME_CONSTANTS_PER_60_DB);
}

/** Adds a struck instrument. Its tones loop all the time, and a strike only moves its envelopes. */
export function addResonator(graph: LayerGraph, options: ResonatorOptions): void {
  const { fundamentalHz, groups, beatRangeHz, pan, strikes } = options;
  const allPartials = groups.flatMap((group) => group.partials);
  const gain = getNormalizingGain(fundamentalHz, allPartials) / Math.hypot(1, UPPER_TONE_GAIN);

  const envelopes = groups.map((group) => {
    const envelope = graph.addGain(graph.output);
    for (const { ratio, amplitude } of group.partials) {
      const lowerHz = fundamentalHz * ratio;
      const upperHz = lowerHz + graph.random(...beatRangeHz);
      const lowerAmplitude = amplitude * gain;
      const upperAmplitude = lowerAmplitude * UPPER_TONE_GAIN;
      graph.addLoop(
        envelope,
        renderPannedSine(graph, lowerHz, lowerAmplitude, pan + LOWER_TONE_PAN),
      );
      graph.addLoop(
        envelope,
        renderPannedSine(graph, upperHz, upperAmplitude, pan + UPPER_TONE_PAN),
      );
    }
    return { group, param: envelope.gain };
  });

  strikes.forEach(({ sessionSec, velocity }, index) => {
    const gapSec = (strikes[index + 1]?.sessionSec ?? Infinity) - sessionSec;
    graph.addCue(sessionSec, (time) => {
      for (const { group, param } of envelopes) {
        scheduleStrike(param, group, time, velocity);
        const endsBeforeNextStrike = getRingSec(group) + MAX_CUE_DELAY_SEC < gapSec;
        if (endsBeforeNextStrike) param.setValueAtTime(0, time + getRingSec(group));
      }
    });
  });
}
