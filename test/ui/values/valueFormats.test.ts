import {
  createClockTimeFormat,
  createDurationFormat,
  PERCENT_FORMAT,
  readTypedValue,
  stepValue,
} from '../../../src/ui/values/valueFormats';

const PERCENT_RANGE = { min: 1, max: 100 };

describe('stepValue', () => {
  it('steps from an uneven value to the next round one', () => {
    expect(stepValue(52, 1, PERCENT_FORMAT, PERCENT_RANGE)).toBe(55);
  });

  it('stops at the minimum', () => {
    expect(stepValue(5, -1, PERCENT_FORMAT, PERCENT_RANGE)).toBe(1);
  });

  it('takes the smaller step down from the boundary between two step sizes', () => {
    expect(stepValue(300, -1, createDurationFormat(String), { min: 30, max: 3600 })).toBe(240);
  });

  it('wraps a clock time past midnight', () => {
    expect(stepValue(0, -1, createClockTimeFormat(true), { min: 0, max: 1439 })).toBe(1425);
  });
});

describe('readTypedValue', () => {
  it('names the range for a value outside it', () => {
    expect(readTypedValue('150', PERCENT_FORMAT, PERCENT_RANGE).error).toBe('Enter 1% to 100%.');
  });

  it('gives an example for text that is no value', () => {
    expect(readTypedValue('abc', PERCENT_FORMAT, PERCENT_RANGE).error).toBe(
      'Enter a level such as 50%.',
    );
  });
});

describe('createClockTimeFormat', () => {
  it.each([true, false])('reads back every time that it shows (24-hour clock: %s)', (is24Hour) => {
    const { formatValue, parseText } = createClockTimeFormat(is24Hour);
    const minutes = Array.from({ length: 1440 }, (_, minute) => minute);

    expect(minutes.map((minute) => parseText(formatValue(minute)))).toEqual(minutes);
  });
});
