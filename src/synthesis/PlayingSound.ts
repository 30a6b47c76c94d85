/** A short sound that is scheduled in full when it is created, so it needs no ticks. */
export interface PlayingSound {
  /** Context time at which the sound begins. */
  readonly startTime: number;
  /** Context time at which the sound has ended by itself. */
  readonly silenceTime: number;
  /** Fades the sound out within 0.3 s, and returns the context time of silence. */
  fadeOut(): number;
  /** Stops and disconnects every node. */
  dispose(): void;
}
