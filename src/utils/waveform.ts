const WAVEFORM_LEVEL_COUNT = 40;
export const MAX_LEVEL = 100;

const SILENCE_DECIBELS = -55;
/** A recording whose peak is below this level is room noise, and is not scaled to full height. */
const MIN_PEAK_LEVEL = 40;

/** Maps a meter reading in dBFS to a level from 0 to MAX_LEVEL. */
export function convertDecibelsToLevel(decibels = SILENCE_DECIBELS): number {
  const fraction = Math.min(Math.max(1 - decibels / SILENCE_DECIBELS, 0), 1);
  // Squaring spreads out speech, which occupies a narrow band at the top of the decibel scale.
  return Math.round(fraction ** 2 * MAX_LEVEL);
}

/** Returns exactly `levelCount` levels, each the mean of its part of `levels`. */
export function resampleLevels(levels: number[], levelCount: number): number[] {
  return Array.from({ length: levelCount }, (_, index) => {
    const startIndex = Math.floor((index * levels.length) / levelCount);
    const endIndex = Math.floor(((index + 1) * levels.length) / levelCount);
    const sampleCount = Math.max(endIndex - startIndex, 1);
    const samples = levels.slice(startIndex, startIndex + sampleCount);
    return samples.reduce((sum, level) => sum + level, 0) / sampleCount;
  });
}

/** Reduces the levels that were metered during a recording to the waveform that the API stores. */
export function createWaveform(meteredLevels: number[]): number[] {
  const levels = resampleLevels(meteredLevels, WAVEFORM_LEVEL_COUNT);
  const peakLevel = Math.max(...levels, MIN_PEAK_LEVEL);
  return levels.map((level) => Math.round((level / peakLevel) * MAX_LEVEL));
}
