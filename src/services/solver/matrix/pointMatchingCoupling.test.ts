import { buildSource } from '../../../../test/support/editorModels';
import {
  buildDipoleRow,
  buildIdealModel,
  computeImpedanceErrorOhm,
  runAnalysis,
} from '../../../../test/support/solverModels';

// R. Lewallen, "MININEC: The Other Edge of the Sword", QST, February 1991.
const LEWALLEN_OPTIONS = {
  solverMethod: 'pointMatching',
  frequencyMHz: 299.8,
  groundType: 'perfect',
  groundHeightM: 0.5,
};

test.each([
  [10, 74.073, 20.292],
  [20, 75.87, 21.877],
  [30, 76.573, 23.218],
  [40, 76.972, 24.053],
  [50, 77.222, 24.517],
])('a straight dipole of %d segments matches published MININEC', (segments, zR, zX) => {
  const analysis = runAnalysis(
    buildIdealModel([buildDipoleRow(0.5, { segments })], LEWALLEN_OPTIONS),
  );
  expect(computeImpedanceErrorOhm(analysis, zR, zX)).toBeLessThan(0.3);
});

test.each([
  [10, 11.509, -76.933],
  [20, 11.751, -53.812],
  [30, 11.819, -46.934],
  [40, 11.848, -43.783],
  [50, 11.861, -41.988],
])('a dipole of %d segments bent to 45° matches published MININEC', (segmentCount, zR, zX) => {
  const [x, y] = [Math.cos(Math.PI / 8) / 4, Math.sin(Math.PI / 8) / 4];
  const rows = [-y, y].map(tipY => [0, 0, 0, x, tipY, 0, { segments: segmentCount / 2 }]);
  const analysis = runAnalysis(
    buildIdealModel(rows, { ...LEWALLEN_OPTIONS, sources: [buildSource(0, 0)] }),
  );
  expect(computeImpedanceErrorOhm(analysis, zR, zX)).toBeLessThan(0.3);
});

test('a close-spaced folded dipole on a coarse mesh has about four times a dipole’s resistance', () => {
  const rows = [
    [0, -5.1, 0, 0, 5.1, 0, { segments: 10 }],
    [0, -5.1, 0.05, 0, 5.1, 0.05, { segments: 10 }],
    ...[-5.1, 5.1].map(y => [0, y, 0, 0, y, 0.05, { segments: 1 }]),
  ];
  const { zR } = runAnalysis(
    buildIdealModel(rows, { solverMethod: 'pointMatching', frequencyMHz: 14.2 }),
  );
  expect(Math.abs(zR / (4 * 72) - 1)).toBeLessThan(0.1);
});
