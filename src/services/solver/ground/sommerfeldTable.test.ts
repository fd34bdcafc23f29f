import Complex from 'complex.js';
import { ignoreProgress } from '../../../../test/support/solverModels';
import { integrateRemainder } from './sommerfeldIntegrals';
import { SommerfeldTable } from './sommerfeldTable';

const EXTENT = { maxRangeM: 20, minHeightSumM: 0.02, maxHeightSumM: 6 };
const RADIAL = { directionX: 1, directionY: 0, directionZ: 0 };
const TRANSVERSE = { directionX: 0, directionY: 1, directionZ: 0 };
const VERTICAL = { directionX: 0, directionY: 0, directionZ: 1 };
const COMPONENT_DIRECTIONS = [
  [RADIAL, RADIAL],
  [TRANSVERSE, TRANSVERSE],
  [VERTICAL, VERTICAL],
  [VERTICAL, RADIAL],
];
const POINTS = [0, 0.013, 0.37, 2.9, 17].flatMap(rangeM =>
  [0.023, 0.41, 5.3].map(heightSumM => [rangeM, heightSumM]),
);

test.each([
  ['average soil', new Complex(13, -12)],
  ['fresh water', new Complex(80, -2)],
  ['sea water', new Complex(81, -12_000)],
])(
  'over %s, the table matches direct integration within 0.2%% of the image’s field',
  (_, permittivity) => {
    const wavenumber = 1;
    const table = new SommerfeldTable(wavenumber, permittivity, EXTENT, ignoreProgress);
    const errors = POINTS.flatMap(([rangeM, heightSumM]) => {
      const { re, im } = integrateRemainder(permittivity, rangeM, [heightSumM], ignoreProgress);
      return COMPONENT_DIRECTIONS.map(([test, source], component) => {
        const difference = { re: -re[component], im: -im[component] };
        table.addCoupling(difference, 1, test, source, rangeM, 0, heightSumM);
        return Math.hypot(difference.re, difference.im) * Math.hypot(rangeM, heightSumM);
      });
    });
    expect(Math.max(...errors)).toBeLessThan(0.002);
  },
);
