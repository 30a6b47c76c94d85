import type { Output, SoundConfig } from '../domain/sound';
import { getMix, type LayerName } from './getMix';
import type { BuildLayer, LayerGraph } from './LayerGraph';
import { buildBase } from './layers/base';
import { buildBowls } from './layers/bowls';
import { buildGong } from './layers/gong';
import { buildHarmonies } from './layers/harmonies';
import { buildNoise } from './layers/noise';
import { buildSpeakerHarmonics } from './layers/speakerHarmonics';
import { buildVoiceResonance } from './layers/voiceResonance';
import type { StrikePlan } from './planStrikes';

export interface LayerDescription {
  name: LayerName;
  /** Descriptions with equal keys differ only in `gain`. */
  key: string;
  gain: number;
  buildGraph: (graph: LayerGraph) => void;
}

/** Lists the layers that a sound consists of. */
export function describeLayers(
  sound: SoundConfig,
  output: Output,
  strikes: StrikePlan,
): LayerDescription[] {
  const { baseHz, breath, harmonicAmplitudes, harmonyRatios, justTuning, mood, timbre } = sound;
  const mix = getMix(sound, output);
  const isStereo = output === 'headphones';
  const chord = { baseHz, harmonyRatios, timbre, breath };
  const layers: LayerDescription[] = [];

  function addLayer<Params>(name: LayerName, buildLayer: BuildLayer<Params>, params: Params): void {
    const key = `${name} ${JSON.stringify(params)}`;
    layers.push({ name, key, gain: mix[name], buildGraph: (graph) => buildLayer(graph, params) });
  }

  addLayer('base', buildBase, { baseHz, binauralBeatHz: isStereo ? sound.binauralBeatHz : null });
  addLayer('harmonies', buildHarmonies, { ...chord, justTuning, mood, isStereo });
  if (mix.speakerHarmonics > 0) addLayer('speakerHarmonics', buildSpeakerHarmonics, chord);
  if (mix.voiceResonance > 0) {
    addLayer('voiceResonance', buildVoiceResonance, {
      baseHz,
      harmonicAmplitudes,
      breath,
      isStereo,
    });
  }
  if (sound.noise !== 'off' && mix.noise > 0) {
    addLayer('noise', buildNoise, { color: sound.noise, breath, isStereo });
  }
  if (strikes.bowls.length > 0) addLayer('bowls', buildBowls, { baseHz, strikes: strikes.bowls });
  if (strikes.gong.length > 0) addLayer('gong', buildGong, { baseHz, strikes: strikes.gong });
  return layers;
}
