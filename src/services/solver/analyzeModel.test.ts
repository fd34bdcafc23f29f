import { buildSource, STEPPED_DIPOLE_ROW } from '../../../test/support/editorModels';
import { catchError } from '../../../test/support/maaFiles';
import {
  buildDipoleRow,
  buildIdealModel,
  buildResistor,
  computeImpedanceErrorOhm,
  importReferenceModel,
  runAnalysis,
} from '../../../test/support/solverModels';

const DIPOLE = buildIdealModel([buildDipoleRow(0.475)]);

describe('sources and loads', () => {
  test('a load at the source adds its impedance', () => {
    const { zR, zX } = runAnalysis(DIPOLE);
    const loads = [{ ...buildResistor(0, 50, 30), x: -40 }];
    const loaded = runAnalysis(buildIdealModel([buildDipoleRow(0.475)], { loads }));
    expect(computeImpedanceErrorOhm(loaded, zR + 30, zX - 40)).toBeLessThan(1e-6);
  });

  test('disabled loads are ignored, even on a missing wire', () => {
    const options = { loads: [buildResistor(7, 50, 30)], loadsEnabled: false };
    expect(runAnalysis(buildIdealModel([buildDipoleRow(0.475)], options))).toEqual(
      runAnalysis(DIPOLE),
    );
  });

  test('a source at a junction of three wires carries the current of both other wires', () => {
    const rows = [
      [0, 0, 0, 0, 0, 0.24],
      [0, 0, 0, 0.25, 0, 0],
      [0, 0, 0, -0.25, 0, 0],
    ];
    const { currents } = runAnalysis(buildIdealModel(rows, { sources: [buildSource(0, 0)] }));
    const getBaseCurrentA = wireIndex =>
      currents.find(current => current.wireIndex === wireIndex).mag;
    expect(getBaseCurrentA(1) / getBaseCurrentA(0)).toBeCloseTo(0.5, 2);
  });

  test('each of two phased sources has its own impedance', () => {
    const [leading, lagging] = runAnalysis(importReferenceModel('phased-dipoles')).sourceImpedances;
    expect(computeImpedanceErrorOhm(leading, lagging.zR, lagging.zX)).toBeGreaterThan(20);
  });

  test('sources that cancel each other are reported as no excitation', () => {
    const sources = [buildSource(0), { ...buildSource(0), voltage: -1 }];
    const { failure } = catchError(() =>
      runAnalysis(buildIdealModel([buildDipoleRow(0.475)], { sources })),
    );
    expect(failure.errors).toEqual([{ code: 'noExcitation' }]);
  });
});

describe('wires', () => {
  test('a grounded monopole has half the impedance of its dipole', () => {
    const { zR, zX } = runAnalysis(buildIdealModel([buildDipoleRow(0.48, { segments: 12 })]));
    const options = { groundType: 'perfect', sources: [buildSource(0, 0)] };
    const monopole = runAnalysis(
      buildIdealModel([[0, 0, 0, 0, 0, 0.24, { segments: 6 }]], options),
    );
    expect(computeImpedanceErrorOhm(monopole, zR / 2, zX / 2)).toBeLessThan(1e-6);
  });

  test('stepped tubing equals its sections entered as wires', () => {
    const sections = [
      [-2, 2, 10],
      [2, 4, 8],
      [4, 5, 6],
      [-4, -2, 8],
      [-5, -4, 6],
    ];
    const rows = sections.map(([y1, y2, radiusMm]) => [0, y1, 0, 0, y2, 0, { radiusMm }]);
    const { zR, zX } = runAnalysis(buildIdealModel(rows, { frequencyMHz: 14.2 }));
    const stepped = runAnalysis(buildIdealModel([STEPPED_DIPOLE_ROW], { frequencyMHz: 14.2 }));
    expect(computeImpedanceErrorOhm(stepped, zR, zX)).toBeLessThan(1e-6);
  });

  test('an insulator changes nothing', () => {
    const insulatorRow = [0, 0.2375, 0, 0, 1, 0, { radiusMm: 0 }];
    expect(runAnalysis(buildIdealModel([buildDipoleRow(0.475), insulatorRow]))).toEqual(
      runAnalysis(DIPOLE),
    );
  });

  // Resonant half-lengths from NEC-4, published by L. B. Cebik. 3 Ω is 0.25% of the length.
  test.each([
    [2.416, null],
    [2.302, { thicknessMm: 2, permittivity: 2.25 }],
  ])(
    'a 30 MHz dipole resonates at half-length %f m with insulation %j',
    (halfLengthM, insulation) => {
      const options = { frequencyMHz: 30, conductorMaterial: 'copper', insulation };
      const { zX } = runAnalysis(buildIdealModel([buildDipoleRow(2 * halfLengthM)], options));
      expect(Math.abs(zX)).toBeLessThan(3);
    },
  );

  test('a slight bend in a thick wire changes the impedance by under 0.2 Ω', () => {
    const solveVee = dropM => {
      const rows = [-1, 1].map(side => [0, 0, 0, 0, 0.23 * side, -dropM, { radiusMm: 5 }]);
      return runAnalysis(buildIdealModel(rows, { sources: [buildSource(0, 0)] }));
    };
    const { zR, zX } = solveVee(0);
    expect(computeImpedanceErrorOhm(solveVee(0.001), zR, zX)).toBeLessThan(0.2);
  });

  test('coincident wires give a singular matrix error', () => {
    const parasiticRow = [0.2, -0.25, 0, 0.2, 0.25, 0];
    const model = buildIdealModel([buildDipoleRow(0.475), parasiticRow, parasiticRow]);
    expect(catchError(() => runAnalysis(model)).failure).toEqual({ code: 'singularMatrix' });
  });
});

describe('segment currents', () => {
  test('a thin half-wave dipole has a nearly cosine current', () => {
    const { currents } = runAnalysis(
      buildIdealModel([buildDipoleRow(0.49, { segments: 30, radiusMm: 0.001 })]),
    );
    // Segment 7 is centred a quarter of the way along the wire.
    expect(currents[7].mag / currents[15].mag).toBeCloseTo(Math.SQRT1_2, 1);
  });

  test('their coordinates exclude the height above ground', () => {
    const model = buildIdealModel([buildDipoleRow(0.48)], {
      groundType: 'perfect',
      groundHeightM: 2,
    });
    expect(runAnalysis(model).currents[0]).toMatchObject({ y1: expect.closeTo(-0.24), z1: 0 });
  });
});

describe('power', () => {
  test('a resistor equal to the radiation resistance takes half of the power', () => {
    const loads = [buildResistor(0, 50, runAnalysis(DIPOLE).zR)];
    expect(
      runAnalysis(buildIdealModel([buildDipoleRow(0.475)], { loads }), 'sphere'),
    ).toMatchObject({
      efficiencyPct: expect.closeTo(50),
      powerSplit: { loadLossPct: expect.closeTo(50), wireLossPct: 0, groundLossPct: 0 },
    });
  });

  test('efficiency and the three losses sum to 100%', () => {
    const options = {
      groundType: 'real',
      groundHeightM: 0.1,
      conductorMaterial: 'iron',
      loads: [buildResistor(0, 30, 10)],
    };
    const { efficiencyPct, powerSplit } = runAnalysis(
      buildIdealModel([buildDipoleRow(0.475)], options),
      'sphere',
    );
    const lossesPct = Object.values(powerSplit);
    expect(Math.min(...lossesPct)).toBeGreaterThan(1);
    expect(lossesPct.reduce((sum, lossPct) => sum + lossPct, efficiencyPct)).toBeCloseTo(100);
  });

  describe('beside a grounded stake, a very low dipole', () => {
    const rows = [
      [0, -10.2, 1, 0, 10.2, 1],
      [20, 0, 0, 20, 0, 0.5],
    ];
    const model = buildIdealModel(rows, { frequencyMHz: 7.1, groundType: 'real' });

    test('is marked as having perfect-ground currents', () => {
      expect(runAnalysis(model).usesPerfectGroundCurrents).toBe(true);
    });

    test('has no more gain than the 9 dBi of a dipole over a perfect mirror', () => {
      expect(runAnalysis(model, 'cuts').gainDbi).toBeLessThan(9);
    });
  });
});
