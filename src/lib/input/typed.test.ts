import { limits } from '../limits';
import { readDuration } from './duration';
import { likelierReading, readTemperature } from './temperature';
import { readVolume } from './volume';

describe('temperature', () => {
  test.each([
    '20.5',
    '20,5',
    ' 20.5 °C ',
    '20,5°',
    '20.5c',
    '20.5 ºC',
    '20.5℃',
    '２０．５',
    '20。5',
    '20 , 5',
    '20°5',
    '20 º 5 C',
    '20.50\u00a0°C',
    '+20.5',
    '20.5 degrees Celsius',
    '68.9 °F',
    '68,9f',
  ])('%j is 20.5 °C', (text) => {
    expect(readTemperature(text, 'C').value).toBeCloseTo(20.5, 9);
  });

  test('a typed unit wins over the scale, and a half-typed number counts', () => {
    expect(readTemperature('20 C', 'F')).toEqual({ value: 20 });
    expect(readTemperature('68.', 'F')).toEqual({ value: 20 });
  });

  test.each([
    ['', 'blank'],
    ['  ', 'blank'],
    ['warm', 'notANumber'],
    ['20.5.1', 'notANumber'],
    ['2 0', 'notANumber'],
    ['20 5', 'notANumber'],
    ['20.5°1', 'notANumber'],
    ['2e1', 'notANumber'],
    ['0x14', 'notANumber'],
    ['20-22', 'notANumber'],
    ['20½', 'notANumber'],
    ['20 ml', 'notANumber'],
    ['Infinity', 'notANumber'],
    ['-1', 'outOfRange'],
    ['100.1', 'outOfRange'],
    ['20 F', 'outOfRange'],
  ])('%j is refused as %s', (text, problem) => {
    expect(readTemperature(text, 'C')).toEqual({ problem });
  });

  test('a long paste is refused', () => {
    expect(readTemperature('2'.repeat(1_000_000), 'C')).toEqual({ problem: 'notANumber' });
  });

  test.each([
    ['68', 'C', { amount: 68, scale: 'F' }],
    ['102', 'C', { amount: 102, scale: 'F' }],
    ['20', 'F', { amount: 20, scale: 'C' }],
    ['39', 'F', { amount: 39, scale: 'C' }],
    ['2', 'C', null],
    ['45', 'C', null],
    ['68 F', 'C', null],
    ['200', 'C', null],
  ] as const)('%s in °%s suggests %j', (text, scale, reading) => {
    expect(likelierReading(text, scale)).toEqual(reading);
  });
});

describe('volume', () => {
  test.each([
    ['500', 'ml', 500],
    ['500 mL', 'oz', 500],
    ['1,000', 'ml', 1000],
    ['1.000', 'ml', 1000],
    ['1 000', 'ml', 1000],
    ['0,5 l', 'ml', 500],
    ['1.000 l', 'ml', 1000],
    ['290.5', 'ml', 290.5],
    ['10', 'oz', 295.735],
    ['10 fl. oz.', 'ml', 295.735],
  ] as const)('%j in %s is %d ml', (text, unit, ml) => {
    expect(readVolume(text, unit, limits.tankMl).value).toBeCloseTo(ml, 9);
  });

  test.each([
    ['49', 'outOfRange'],
    ['5001', 'outOfRange'],
    ['2 50', 'notANumber'],
    ['2 cups', 'notANumber'],
  ])('%j is refused as %s', (text, problem) => {
    expect(readVolume(text, 'ml', limits.tankMl)).toEqual({ problem });
  });

  test('"1,500" is refused where both readings fit', () => {
    expect(readVolume('1,500', 'ml', { min: 1, max: 5000 })).toEqual({ problem: 'ambiguous' });
  });
});

test.each([
  ['6', '30', { value: 390 }],
  ['06', '', { value: 360 }],
  ['', '5', { value: 5 }],
  ['99', '59', { value: 5999 }],
  ['100', '0', { problem: 'tooLong' }],
  ['1 5', '0', { problem: 'notWhole' }],
  ['1°5', '0', { problem: 'notWhole' }],
  [' 15 ', '0', { value: 900 }],
  ['', '', { problem: 'outOfRange' }],
  ['6', '60', { problem: 'secondsTooMany' }],
  ['6.30', '', { problem: 'notWhole' }],
  ['6:30', '', { problem: 'notWhole' }],
  ['6', '-1', { problem: 'notWhole' }],
])('%j min %j s reads as %j', (minutes, seconds, result) => {
  expect(readDuration({ minutes, seconds })).toEqual(result);
});
