import type { Output } from '../domain/sound';
import type { SessionGraph } from '../synthesis/SessionGraph';

export interface ControlValues {
  masterVolume: number;
  backingVolume: number;
  output: Output;
}

/**
 * Applies the values that differ from the previous call. Call the returned function once per tick,
 * not once per slider event: a native param holds 64 pending events and silently drops the rest.
 */
export function createGraphControls(
  graph: SessionGraph,
  initialValues: ControlValues,
): (values: ControlValues) => void {
  let applied = initialValues;

  return (values) => {
    if (values.masterVolume !== applied.masterVolume) graph.setMasterVolume(values.masterVolume);
    if (values.backingVolume !== applied.backingVolume) {
      graph.setBackingVolume(values.backingVolume);
    }
    if (values.output !== applied.output) graph.setOutput(values.output);
    applied = values;
  };
}
