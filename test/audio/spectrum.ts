import Fft from 'fft.js';

/** Whitening divides the spectrum by its mean over this many bands of equal width. */
const WHITENING_BAND_COUNT = 1024;

function getSum(values: Float64Array) {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the power of every bin of a zero-padded transform, including the mirrored half. */
function getPowerSpectrum(samples: ArrayLike<number>, minSize: number) {
  const size = 2 ** Math.ceil(Math.log2(minSize));
  const real = transformRealSignal(samples, size);
  return new Float64Array(size).map((_, bin) => {
    const index = 2 * Math.min(bin, size - bin);
    return (real[index] ?? 0) ** 2 + (real[index + 1] ?? 0) ** 2;
  });
}

/** Returns interleaved real and imaginary parts, which are valid up to bin `size / 2`. */
function transformRealSignal(samples: ArrayLike<number>, size: number) {
  const input = new Float64Array(size);
  input.set(samples);
  const output = new Float64Array(2 * size);
  new Fft(size).realTransform(output, input);
  return output;
}

/** Returns the mean power density in dB of the octave around each of `centersHz`. */
export function getOctaveDensities(samples: Float32Array, sampleRate: number, centersHz: number[]) {
  const spectrum = getPowerSpectrum(samples, samples.length);
  return centersHz.map((centerHz) => {
    const centerBin = (centerHz / sampleRate) * spectrum.length;
    const band = spectrum.subarray(centerBin / Math.SQRT2, centerBin * Math.SQRT2);
    return 10 * Math.log10(getSum(band) / band.length);
  });
}

/** Returns the largest normalised autocorrelation of the whitened signal between two lags. */
export function getMaxAutocorrelation(samples: Float32Array, minLag: number, maxLag: number) {
  const spectrum = getPowerSpectrum(samples, samples.length + maxLag);
  const bandSize = spectrum.length / WHITENING_BAND_COUNT;
  for (let start = 0; start < spectrum.length; start += bandSize) {
    const band = spectrum.subarray(start, start + bandSize);
    const bandPower = getSum(band);
    band.set(band.map((power) => power / bandPower));
  }
  // The spectrum is real and symmetric, so the forward transform equals the inverse one.
  const correlation = transformRealSignal(spectrum, spectrum.length);
  let maxCorrelation = 0;
  for (let lag = minLag; lag <= maxLag; lag++) {
    const overlapShare = 1 - lag / samples.length;
    maxCorrelation = Math.max(maxCorrelation, Math.abs(correlation[2 * lag] ?? 0) / overlapShare);
  }
  return maxCorrelation / (correlation[0] ?? 0);
}
