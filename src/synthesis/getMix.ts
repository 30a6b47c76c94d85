import { LEVEL_RANGE, type Output, type SoundConfig } from '../domain/sound';
import { getHarmonyVoices } from './layers/harmonies';
import { getSpeakerPartials } from './layers/speakerHarmonics';
import { getPower, scalePartials, TARGET_GAIN } from './loudness';

export type LayerName =
  'base' | 'harmonies' | 'voiceResonance' | 'speakerHarmonics' | 'noise' | 'bowls' | 'gong';

/** The gain of each layer. */
export type Mix = Record<LayerName, number>;

/** Gains relative to the harmonies, with the layer's level at 100. */
const BASE_GAIN = 0.75;
const DEEP_BASE_GAIN = 1.05;
const VOICE_RESONANCE_GAIN = 0.95;
const NOISE_GAIN = 1.2;

/** Gains relative to all sustained layers together. */
const SPEAKER_HARMONICS_GAIN = 0.95;
const BOWLS_GAIN = 1.2;
const GONG_GAIN = 1.3;

/** Strikes must still be heard at a low level, so their gain rises quickly at first. */
const STRIKE_LEVEL_EXPONENT = 0.4;
/** The mean power of the struck layers, as a share of their peak power. */
const STRIKE_POWER_SHARE = 0.06;
/** Reserves headroom for strikes. It lowers the mix by 1.5 dB with bowls and gong at 100. */
const STRIKE_HEADROOM_WEIGHT = 0.05;
/** Noise peaks higher than tones of equal loudness. Counting it more reserves its headroom. */
const NOISE_POWER_WEIGHT = 2.6;

function getLevelGain(level: number, exponent = 1): number {
  return (level / LEVEL_RANGE.max) ** exponent;
}

/** Returns the power of the two layers whose partials can coincide in phase. */
function getChordPower(sound: SoundConfig, speakerHarmonicsGain: number): number {
  return getPower(sound.baseHz, [
    ...getHarmonyVoices(sound).flatMap((voice) => voice.partials),
    ...scalePartials(getSpeakerPartials(sound), speakerHarmonicsGain),
  ]);
}

/** Balances the layers so that their sum has the target loudness: raising one lowers the others. */
export function getMix(sound: SoundConfig, output: Output): Mix {
  const base = sound.mood === 'deep' ? DEEP_BASE_GAIN : BASE_GAIN;
  const voiceResonance = VOICE_RESONANCE_GAIN * getLevelGain(sound.voiceResonance);
  const noise = sound.noise === 'off' ? 0 : NOISE_GAIN * getLevelGain(sound.noiseLevel);
  const speakerHarmonics =
    output === 'speaker' ? SPEAKER_HARMONICS_GAIN * Math.hypot(1, base, voiceResonance, noise) : 0;
  const sustainedPower =
    base ** 2 +
    voiceResonance ** 2 +
    NOISE_POWER_WEIGHT * noise ** 2 +
    getChordPower(sound, speakerHarmonics);

  const bowls = BOWLS_GAIN * getLevelGain(sound.bowls, STRIKE_LEVEL_EXPONENT);
  const gong = GONG_GAIN * getLevelGain(sound.gong, STRIKE_LEVEL_EXPONENT);
  const strikePower = bowls ** 2 + gong ** 2;
  const totalPower =
    1 + STRIKE_POWER_SHARE * strikePower + STRIKE_HEADROOM_WEIGHT * strikePower ** 2;
  const strikeGain = TARGET_GAIN / Math.sqrt(totalPower);
  const sustainedGain = strikeGain / Math.sqrt(sustainedPower);

  return {
    base: base * sustainedGain,
    harmonies: sustainedGain,
    voiceResonance: voiceResonance * sustainedGain,
    speakerHarmonics: speakerHarmonics * sustainedGain,
    noise: noise * sustainedGain,
    bowls: bowls * strikeGain,
    gong: gong * strikeGain,
  };
}
