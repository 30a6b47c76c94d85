import { type Breakpoint, createBreakpoints, createFade } from './automation';
import { convertDecibelsToGain } from './loudness';

export const FADE_IN_SEC = 4;
/** The fade begins when the planned time is over. */
export const END_FADE_SEC = 5;

const DECLINE_DB = -12;
/** Keeps the last strike apart from the end bell and the fade. */
const END_CLEARANCE_SEC = 10;

function getDeclineStartSec(durationSec: number): number {
  return (durationSec * 2) / 3;
}

/** Returns the session time from which no bowl or gong is struck. */
export function getStrikeEndSec(durationSec: number, hasDecline: boolean): number {
  return hasDecline ? getDeclineStartSec(durationSec) : durationSec - END_CLEARANCE_SEC;
}

/** Returns the gain of everything except the bells, from the start to the end of the fade. */
export function getSessionEnvelope(durationSec: number, hasDecline: boolean): Breakpoint[] {
  const fadeIn = createFade(0, FADE_IN_SEC, [0, 1]);
  if (!hasDecline) return [...fadeIn, ...createFade(durationSec, END_FADE_SEC, [1, 0])];

  const declineStartSec = getDeclineStartSec(durationSec);
  const decline = createBreakpoints(declineStartSec, durationSec - declineStartSec, (progress) =>
    convertDecibelsToGain(DECLINE_DB * progress),
  );
  const endFade = createFade(durationSec, END_FADE_SEC, [convertDecibelsToGain(DECLINE_DB), 0]);
  // The end fade's first breakpoint is the decline's last.
  return [...fadeIn, ...decline.slice(0, -1), ...endFade];
}
