import {
  type BreathPattern,
  getBreathLevel,
  getCycleSec,
  hasBreathingGuide,
} from '../../domain/breathing';
import type { LayerGraph } from '../LayerGraph';
import { convertDecibelsToGain } from '../loudness';
import type { SynthesisNode } from '../SynthesisContext';

/** Difference between full and empty lungs. */
const DEPTH_DB = 5.5;
const POINTS_PER_SEC = 10;

/** Returns a node whose input rises on inhale and falls on exhale, then reaches the output. */
export function addBreathingEnvelope(graph: LayerGraph, breath: BreathPattern): SynthesisNode {
  if (!hasBreathingGuide(breath)) return graph.output;
  const periodSec = getCycleSec(breath);
  return graph.addModulatedGain(graph.output, {
    periodSec,
    pointsPerPeriod: Math.round(periodSec * POINTS_PER_SEC),
    getGain: (sessionSec) =>
      convertDecibelsToGain(DEPTH_DB * (getBreathLevel(breath, sessionSec) - 0.5)),
  });
}
