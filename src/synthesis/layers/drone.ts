import type { LayerGraph } from '../LayerGraph';
import { scalePartials, type TonePartial } from '../loudness';
import type { SynthesisNode } from '../SynthesisContext';
import { renderWavetable, type Samples, scaleSamples } from '../wavetable';

/** One sustained voice: harmonics of `rootRatio` times the base frequency. */
export interface DroneVoice {
  rootRatio: number;
  partials: TonePartial[];
  /** The amplitude slowly swings up and down by this fraction. */
  driftDepth: number;
}

export interface DroneOptions {
  baseHz: number;
  voices: readonly DroneVoice[];
  isStereo: boolean;
  phaseOffsetRad?: number;
}

/** Every just interval of the app is a multiple of a quarter of the base frequency. */
const JUST_ROOT_RATIO = 1 / 4;
/** Less than a cent on the lowest note. */
const TUNING_TOLERANCE_HZ = 0.03;

const SHORTEST_DRIFT_PERIOD_SEC = 31;
/** Irrational, so that the voices' combined pattern never repeats. */
const DRIFT_PERIOD_FACTOR = Math.cbrt(2);
const DRIFT_PHASE_STEP = 0.382;
const DRIFT_POINTS_PER_PERIOD = 32;

const WIDTH_GAIN = 0.25;
/** Faster than breathing, so that the two rhythms are not confused. */
const WIDTH_DETUNE_RANGE_HZ = [0.18, 0.36] as const;
const WIDTH_TOLERANCE_HZ = 0.05;

/** Renders a voice. All just voices share one root, so they stay in phase and never beat. */
function renderVoice(
  graph: LayerGraph,
  baseHz: number,
  { rootRatio, partials }: DroneVoice,
  phaseOffsetRad = 0,
): Samples {
  return renderWavetable({
    sampleRate: graph.sampleRate,
    baseHz,
    rootRatio: Number.isInteger(rootRatio / JUST_ROOT_RATIO) ? JUST_ROOT_RATIO : rootRatio,
    toleranceHz: TUNING_TOLERANCE_HZ,
    partials,
    phaseOffsetRad,
  });
}

/**
 * Renders a slightly detuned copy with opposite signs in the two channels. Each harmonic then
 * wanders between the ears at its own rate, while the total power stays constant.
 */
function renderWidth(graph: LayerGraph, baseHz: number, voice: DroneVoice): Samples[] {
  const samples = renderWavetable({
    sampleRate: graph.sampleRate,
    baseHz: baseHz + graph.random(...WIDTH_DETUNE_RANGE_HZ) / voice.rootRatio,
    rootRatio: voice.rootRatio,
    toleranceHz: WIDTH_TOLERANCE_HZ / voice.rootRatio,
    partials: scalePartials(voice.partials, WIDTH_GAIN),
  });
  return [samples, scaleSamples(samples, -1)];
}

/** Adds sustained voices, each of which swells and recedes on its own period. */
export function addDrone(graph: LayerGraph, destination: SynthesisNode, drone: DroneOptions): void {
  const { baseHz, voices, isStereo, phaseOffsetRad } = drone;
  const firstPeriodSec = SHORTEST_DRIFT_PERIOD_SEC * graph.random(1, DRIFT_PERIOD_FACTOR);
  const firstPhase = graph.random(0, 1);

  voices.forEach((voice, index) => {
    const meanPower = (1 + voice.driftDepth ** 2 / 2) * (isStereo ? 1 + WIDTH_GAIN ** 2 : 1);
    const periodSec = firstPeriodSec * DRIFT_PERIOD_FACTOR ** index;
    // Neighbouring voices start far apart in their cycles, so the chord's level stays even.
    const phase = firstPhase + index * DRIFT_PHASE_STEP;
    const drift = graph.addModulatedGain(destination, {
      periodSec,
      pointsPerPeriod: DRIFT_POINTS_PER_PERIOD,
      getGain: (sessionSec) =>
        (1 + voice.driftDepth * Math.sin(2 * Math.PI * (phase + sessionSec / periodSec))) /
        Math.sqrt(meanPower),
    });
    graph.addLoop(drift, [renderVoice(graph, baseHz, voice, phaseOffsetRad)]);
    if (isStereo) graph.addLoop(drift, renderWidth(graph, baseHz, voice));
  });
}
