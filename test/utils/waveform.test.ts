import fc from 'fast-check';

import { convertDecibelsToLevel, createWaveform, resampleLevels } from '../../src/utils/waveform';

describe('createWaveform', () => {
  it('converts any meter readings to the 40 integers from 0 to 100 that the API accepts', () => {
    const readingsArbitrary = fc.array(fc.option(fc.double({ noNaN: true }), { nil: undefined }), {
      maxLength: 700,
      size: 'max',
    });

    fc.assert(
      fc.property(readingsArbitrary, (decibels) => {
        const waveform = createWaveform(decibels.map(convertDecibelsToLevel));
        expect(
          waveform.filter((level) => Number.isInteger(level) && level >= 0 && level <= 100),
        ).toHaveLength(40);
      }),
      { seed: 1 },
    );
  });

  it('scales speech to the maximum level', () => {
    expect(Math.max(...createWaveform([10, 50]))).toBe(100);
  });

  it('limits the gain for background noise', () => {
    expect(Math.max(...createWaveform([2, 4]))).toBe(10);
  });
});

describe('resampleLevels', () => {
  it.each([
    [[10, 30, 50, 70], 2, [20, 60]],
    [[10, 30], 4, [10, 10, 30, 30]],
    [[], 2, [0, 0]],
  ])('converts %j to %i levels', (levels, levelCount, expectedLevels) => {
    expect(resampleLevels(levels, levelCount)).toEqual(expectedLevels);
  });
});
