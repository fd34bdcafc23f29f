import { findBand, getAmateurBands } from './bands';

test('7.25 MHz is in the 40 m band of region 2', () => {
  expect(findBand(7.25, 2)?.name).toBe('40 m');
});

test('7.25 MHz is outside every band of region 1', () => {
  expect(findBand(7.25, 1)).toBeUndefined();
});

test('2437 MHz resolves to Wi-Fi although 13 cm overlaps it', () => {
  expect(findBand(2437, 1)?.name).toBe('Wi-Fi');
});

test('region 2 has no 4 m band', () => {
  expect(getAmateurBands(2).map(band => band.name)).not.toContain('4 m');
});
