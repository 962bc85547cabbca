import { PackedIntegerReader, packIntegers } from './packedIntegers';

const VALUES = [0, 1, 57, 63, 64, 1791, 1792, 50_175, 50_176, 0xffff, 2_000_000];

it('reads the integers that were packed', () => {
  const reader = new PackedIntegerReader(packIntegers(VALUES));
  const values = [];

  while (reader.hasNext()) values.push(reader.readNext());

  expect(values).toEqual(VALUES);
});

it('packs into printable ASCII', () => {
  expect(packIntegers(VALUES)).toMatch(/^[#-~]+$/);
});

it.each([-1, 0.5, NaN])('rejects %s', (value) => {
  expect(() => packIntegers([value])).toThrow(`value must be a non-negative integer, got ${value}`);
});
