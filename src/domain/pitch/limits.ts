/** The range of a detected note. */
export const MIN_PITCH_HZ = 65;
export const MAX_PITCH_HZ = 1000;

/** Below both mains frequencies, so that mains hum is measured as out of range. */
export const MIN_SEARCH_HZ = 48;

/** Frames below this filtered level, in dBFS, are not analysed. */
export const GATE_LEVEL_DB = -45;

/** The share of all frames that must be steady. */
export const MIN_CONFIDENCE = 0.4;

/** The highest harmonic that the period search may report in place of the fundamental. */
export const MAX_HARMONIC_NUMBER = 6;
