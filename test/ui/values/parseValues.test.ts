import { parseDurationS } from '../../../src/domain/durations';
import {
  parseClockTime,
  parseFadeS,
  parseKelvin,
  parseLux,
} from '../../../src/ui/values/parseValues';

describe('parseLux', () => {
  it.each([
    ['300', 300],
    ['300lx', 300],
    [' 300\u00a0Lux ', 300],
    ['1,200 lux', 1200],
    ['1.200', 1200],
    ['53,8', 54],
    ['30 fc', 323],
  ])('reads %j as %d', (text, expected) => {
    expect(parseLux(text)).toBe(expected);
  });

  it.each(['', '-5', '50%', '300 lm'])('rejects %j', (text) => {
    expect(parseLux(text)).toBeNull();
  });
});

describe('parseFadeS', () => {
  it.each([
    ['2', 2],
    ['1,5 s', 1.5],
    ['0.7 sec', 0.5],
    ['500 ms', 0.5],
  ])('reads %j as %d', (text, expected) => {
    expect(parseFadeS(text)).toBe(expected);
  });

  it.each(['', '2 min', 'slow'])('rejects %j', (text) => {
    expect(parseFadeS(text)).toBeNull();
  });
});

describe('parseKelvin', () => {
  it.each([
    ['3000', 3000],
    ['3000k', 3000],
    ['3,000 K', 3000],
    ['3.000', 3000],
    ['4000 kelvin', 4000],
    ['2.7k', 2700],
  ])('reads %j as %d', (text, expected) => {
    expect(parseKelvin(text)).toBe(expected);
  });

  it.each(['', 'k', 'warm', '3000%', '30.00'])('rejects %j', (text) => {
    expect(parseKelvin(text)).toBeNull();
  });
});

describe('parseDurationS', () => {
  it.each([
    ['15', 900],
    ['15 min', 900],
    ['15min.', 900],
    ['15 Minutes', 900],
    ['90s', 90],
    ['1,5 min', 90],
    ['1 min 30 s', 90],
    ['1 h', 3600],
    ['1h30', 5400],
  ])('reads %j as %d s', (text, expected) => {
    expect(parseDurationS(text)).toBe(expected);
  });

  it.each(['', 'min', '1:30', '15 15', '-5', '5 days', '500 ms'])('rejects %j', (text) => {
    expect(parseDurationS(text)).toBeNull();
  });
});

describe('parseClockTime', () => {
  it.each([
    ['7:30 pm', 19 * 60 + 30],
    ['7:30\u202fPM', 19 * 60 + 30],
    ['730p', 19 * 60 + 30],
    ['7 a.m.', 7 * 60],
    ['12 am', 0],
    ['12:15 pm', 12 * 60 + 15],
    ['19.30', 19 * 60 + 30],
    ['0730', 7 * 60 + 30],
    ['noon', 12 * 60],
  ])('reads %j as minute %d', (text, expected) => {
    expect(parseClockTime(text, false)).toBe(expected);
  });

  it('rejects 7:30 as ambiguous on a 12-hour phone', () => {
    expect(parseClockTime('7:30', false)).toBeNull();
  });

  it('reads 7:30 as the morning on a 24-hour phone', () => {
    expect(parseClockTime('7:30', true)).toBe(7 * 60 + 30);
  });

  it.each(['', '24:00', '7:60', '13 pm', '7:3', 'evening'])('rejects %j', (text) => {
    expect(parseClockTime(text, true)).toBeNull();
  });
});
