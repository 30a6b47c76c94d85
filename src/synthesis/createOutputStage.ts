import { type Output, OUTPUTS } from '../domain/sound';
import { glideToValue } from './automation';
import { getVolumeGain } from './loudness';
import type { SynthesisContext, SynthesisNode } from './SynthesisContext';

export interface OutputSettings {
  output: Output;
  masterVolume: number;
  isAudible: boolean;
}

/** Applies the master volume, pause, and the mono mix of Speaker mode. */
export interface OutputStage {
  connectInput(input: SynthesisNode): void;
  /** Glides to the new settings, and returns the context time of arrival. */
  updateSettings(changes: Partial<OutputSettings>): number;
  /** Sets `isAudible` to false without a glide. */
  mute(): void;
  dispose(): void;
}

export function createOutputStage(
  context: SynthesisContext,
  initialSettings: OutputSettings,
): OutputStage {
  const settings = { ...initialSettings };

  function getBranchGain(output: Output): number {
    const isOpen = settings.isAudible && settings.output === output;
    return isOpen ? getVolumeGain(settings.masterVolume) : 0;
  }

  // A gain's channel count is fixed on the phone, so each output has a branch of its own.
  const branches = OUTPUTS.map((output) => {
    const channelCount = output === 'speaker' ? 1 : 2;
    const node = context.createGain({ channelCount, gain: getBranchGain(output) });
    node.connect(context.destination);
    return { output, node };
  });

  return {
    connectInput(input) {
      for (const { node } of branches) input.connect(node);
    },
    updateSettings(changes) {
      Object.assign(settings, changes);
      return Math.max(
        ...branches.map(({ output, node }) =>
          glideToValue(context, node.gain, getBranchGain(output)),
        ),
      );
    },
    mute() {
      settings.isAudible = false;
      for (const { node } of branches) {
        node.gain.cancelScheduledValues(context.currentTime);
        node.gain.setValueAtTime(0, context.currentTime);
      }
    },
    dispose() {
      for (const { node } of branches) node.disconnect();
    },
  };
}
