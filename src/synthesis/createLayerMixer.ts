import { glideToValue } from './automation';
import { createRandom } from './createRandom';
import type { LayerDescription } from './describeLayers';
import type { Timeline } from './LayerGraph';
import { type PlayingLayer, startLayer } from './startLayer';
import type { SynthesisContext, SynthesisNode } from './SynthesisContext';

export interface LayerMixerOptions {
  destination: SynthesisNode;
  timeline: Timeline;
  seed: number;
  layers: readonly LayerDescription[];
}

export interface LayerMixer {
  /** Layers with an unchanged key keep playing at their new gain; the others crossfade. */
  setLayers(layers: readonly LayerDescription[]): void;
  /** Schedules the strikes that are due before the context time `endTime`. */
  scheduleUntil(endTime: number): void;
  dispose(): void;
}

export function createLayerMixer(
  context: SynthesisContext,
  options: LayerMixerOptions,
): LayerMixer {
  const { destination, timeline, seed } = options;
  const activeLayers = new Map<string, PlayingLayer>();
  const silenceTimes = new Map<PlayingLayer, number>();

  function addLayer({ name, key, buildGraph }: LayerDescription, gain: number): PlayingLayer {
    const random = createRandom(seed, name);
    const layer = startLayer(context, { timeline, random, gain, buildGraph });
    layer.output.connect(destination);
    activeLayers.set(key, layer);
    return layer;
  }

  function disposeSilentLayers(): void {
    for (const [layer, silenceTime] of silenceTimes) {
      if (silenceTime > context.currentTime) continue;
      layer.dispose();
      silenceTimes.delete(layer);
    }
  }

  for (const description of options.layers) addLayer(description, description.gain);

  return {
    setLayers(descriptions) {
      disposeSilentLayers();
      // Building comes first, so that every gain starts to move at the same time.
      const targets = descriptions.map((description) => ({
        layer: activeLayers.get(description.key) ?? addLayer(description, 0),
        gain: description.gain,
      }));
      for (const { layer, gain } of targets) glideToValue(context, layer.output.gain, gain);
      for (const [key, layer] of activeLayers) {
        if (descriptions.some((description) => description.key === key)) continue;
        silenceTimes.set(layer, layer.fadeOut());
        activeLayers.delete(key);
      }
    },
    scheduleUntil(endTime) {
      disposeSilentLayers();
      for (const layer of activeLayers.values()) layer.scheduleUntil(endTime);
    },
    dispose() {
      for (const layer of [...activeLayers.values(), ...silenceTimes.keys()]) layer.dispose();
      activeLayers.clear();
      silenceTimes.clear();
    },
  };
}
