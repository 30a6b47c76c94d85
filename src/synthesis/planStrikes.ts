import { getCycleSec, hasBreathingGuide } from '../domain/breathing';
import { LEVEL_RANGE, type Mood, type SoundConfig } from '../domain/sound';
import { createRandom, type Random } from './createRandom';
import { BOWL_COUNT, type BowlStrike } from './layers/bowls';
import type { Strike } from './layers/resonator';

export interface StrikePlan {
  bowls: BowlStrike[];
  gong: Strike[];
}

interface Rhythm {
  /** Strikes fall on multiples of this duration. */
  breathSec: number;
  firstSec: number;
  meanIntervalSec: number;
  endSec: number;
}

/** Mean intervals at level 0 and at level 100. */
const BOWL_INTERVAL_RANGE_SEC = [70, 18] as const;
const GONG_INTERVAL_RANGE_SEC = [260, 70] as const;
const MOOD_INTERVAL_FACTORS: Record<Mood, number> = { calm: 1, uplifting: 0.7, deep: 1.7 };
/** Each interval is the mean times a factor from this range. */
const INTERVAL_JITTER_RANGE = [0.55, 1.45] as const;
const VELOCITY_RANGE = [0.7, 1] as const;

/** After the fade-in and the start bell, yet early enough to show what the session holds. */
const FIRST_BOWL_SEC = 8;
const FIRST_GONG_SEC = 35;
const UNGUIDED_BREATH_SEC = 1;
const GONG_CLEARANCE_SEC = 8;

function getMeanIntervalSec([slowest, fastest]: readonly [number, number], level: number): number {
  return slowest * (fastest / slowest) ** (level / LEVEL_RANGE.max);
}

function drawStrikes(random: Random, rhythm: Rhythm): Strike[] {
  const { breathSec, firstSec, meanIntervalSec, endSec } = rhythm;
  const strikes: Strike[] = [];
  let breathIndex = Math.ceil(firstSec / breathSec);
  while (breathIndex * breathSec < endSec) {
    strikes.push({ sessionSec: breathIndex * breathSec, velocity: random(...VELOCITY_RANGE) });
    const intervalSec = meanIntervalSec * random(...INTERVAL_JITTER_RANGE);
    // Random rounding keeps the rhythm irregular even when an interval is close to one breath.
    breathIndex += Math.max(1, Math.floor(intervalSec / breathSec + random(0, 1)));
  }
  return strikes;
}

/** Starts with the lowest bowl, and never strikes the same one twice in a row. */
function assignBowls(random: Random, strikes: Strike[]): BowlStrike[] {
  let nextBowlIndex = 0;
  return strikes.map((strike) => {
    const bowlIndex = nextBowlIndex;
    nextBowlIndex = (bowlIndex + Math.floor(random(1, BOWL_COUNT))) % BOWL_COUNT;
    return { ...strike, bowlIndex };
  });
}

/** Plans every strike before `endSec`, at irregular intervals and each at the start of a breath. */
export function planStrikes(sound: SoundConfig, endSec: number, seed: number): StrikePlan {
  const random = createRandom(seed, 'strikes');
  const breathSec = hasBreathingGuide(sound.breath)
    ? getCycleSec(sound.breath)
    : UNGUIDED_BREATH_SEC;

  function planInstrument(
    level: number,
    intervalRangeSec: readonly [number, number],
    firstSec: number,
  ): Strike[] {
    if (level === 0) return [];
    const moodFactor = MOOD_INTERVAL_FACTORS[sound.mood ?? 'calm'];
    const meanIntervalSec = getMeanIntervalSec(intervalRangeSec, level) * moodFactor;
    return drawStrikes(random, { breathSec, firstSec, meanIntervalSec, endSec });
  }

  const gong = planInstrument(sound.gong, GONG_INTERVAL_RANGE_SEC, FIRST_GONG_SEC);
  // Together, a gong and a bowl would mask each other and use up the headroom.
  const bowls = planInstrument(sound.bowls, BOWL_INTERVAL_RANGE_SEC, FIRST_BOWL_SEC).filter(
    (bowl) =>
      gong.every(({ sessionSec }) => Math.abs(sessionSec - bowl.sessionSec) >= GONG_CLEARANCE_SEC),
  );
  return { bowls: assignBowls(random, bowls), gong };
}
