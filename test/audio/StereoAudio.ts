export interface StereoAudio {
  sampleRate: number;
  left: Float32Array;
  right: Float32Array;
}
