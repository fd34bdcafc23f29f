import {
  buildCoil,
  buildHelixRows,
  buildModel,
  buildSource,
  DIPOLE_ROW,
  LOOP_ROWS,
} from '../../../../test/support/editorModels';
import { runAnalysis } from '../../../../test/support/solverModels';
import { validateModel } from './validateModel';

function validateRows(rows, options = {}) {
  return validateModel(buildModel(rows, { sources: [buildSource(0)], ...options }));
}

const SOURCE = { type: 'source', index: 0 };
const LOAD = { type: 'load', index: 0 };
const GROUND_PLANE_ROWS = [
  [0, 0, 0, 0, 0, 5],
  ...[5, -5].flatMap(tip => [
    [0, 0, 0, tip, 0, 0],
    [0, 0, 0, 0, tip, 0],
  ]),
];

describe('errors', () => {
  test.each([
    [{ code: 'noSource' }, { sources: [] }],
    [{ code: 'noExcitation' }, { sources: [{ ...buildSource(0), voltage: 0 }] }],
    [{ code: 'frequencyOutOfRange', frequencyMHz: 0 }, { frequencyMHz: 0 }],
    [{ code: 'frequencyOutOfRange', frequencyMHz: 3001 }, { frequencyMHz: 3001 }],
    [{ code: 'missingWire', target: SOURCE, wireIndex: 3 }, { sources: [buildSource(3)] }],
    [{ code: 'missingWire', target: LOAD, wireIndex: -1 }, { loads: [buildCoil(-1)] }],
    [{ code: 'onFreeEnd', target: LOAD, wireIndex: 0 }, { loads: [buildCoil(0, 100)] }],
    [{ code: 'wireOnGround', wireIndex: 0 }, { groundType: 'real' }],
    [
      { code: 'wireOnGround', wireIndex: 0 },
      { groundType: 'real', groundHeightM: 0.0005 },
    ],
    [
      { code: 'wireBelowGround', wireIndex: 0 },
      { groundType: 'perfect', groundHeightM: -1 },
    ],
  ])('%j for a dipole with %j', (expectedError, options) => {
    expect(validateRows([DIPOLE_ROW], options).errors).toEqual([expectedError]);
  });

  test.each([
    ['frequencyMHz', { frequencyMHz: NaN }],
    ['refImpedanceOhm', { refImpedanceOhm: 0 }],
    ['groundPermittivity', { groundType: 'real', groundPermittivity: 0.5 }],
    ['insulation', { insulation: { thicknessMm: 1, permittivity: 0 } }],
    ['positionPct', { sources: [buildSource(0, 101)] }],
    ['l', { loads: [{ ...buildCoil(0), l: Infinity }] }],
    [
      'denominator',
      {
        loads: [
          { wireIndex: 0, positionPct: 50, type: 'Laplace', numerator: [1], denominator: [0] },
        ],
      },
    ],
  ])('an invalid %s is named', (field, options) => {
    expect(validateRows([DIPOLE_ROW], options).errors).toMatchObject([
      { code: 'invalidValue', field },
    ]);
  });

  test('a coordinate that is not finite names its wire', () => {
    expect(validateRows([DIPOLE_ROW, [1, 0, 0, 1, NaN, 0]]).errors).toEqual([
      { code: 'invalidValue', target: { type: 'wire', index: 1 }, field: 'y2' },
    ]);
  });

  test('an empty model lacks wires and a source', () => {
    expect(validateModel(buildModel([])).errors).toEqual([
      { code: 'noWires' },
      { code: 'noSource' },
    ]);
  });

  test('a conductor cannot have zero length', () => {
    expect(validateRows([DIPOLE_ROW, [1, 1, 1, 1, 1, 1]]).errors).toEqual([
      { code: 'zeroLengthWire', wireIndex: 1 },
    ]);
  });

  test('an insulator can have zero length', () => {
    expect(validateRows([DIPOLE_ROW, [1, 1, 1, 1, 1, 1, { radiusMm: 0 }]]).errors).toEqual([]);
  });

  test('a source cannot be on an insulator', () => {
    expect(validateRows([[1, 0, 0, 2, 0, 0, { radiusMm: 0 }], DIPOLE_ROW]).errors).toEqual([
      { code: 'onInsulator', target: SOURCE, wireIndex: 0 },
    ]);
  });

  test('a sloping stub that is lower than its radius is not lying on the ground', () => {
    const rows = [
      [0.002, 0, 0.0005, 4, 0, 1],
      [0, 0, 0, 0.002, 0, 0.0005],
    ];
    expect(validateRows(rows, { groundType: 'perfect' }).errors).toEqual([]);
  });

  test('a source can be on a grounded end', () => {
    const options = { groundType: 'perfect', sources: [buildSource(0, 0)] };
    expect(validateRows([[0, 0, 0, 0, 0, 5]], options).errors).toEqual([]);
  });
});

describe('segment count', () => {
  test.each(['galerkin', 'pointMatching'])('equals that of the %s solution', solverMethod => {
    const model = buildModel(LOOP_ROWS, { solverMethod, sources: [buildSource(0, 31)] });
    expect(validateModel(model).segmentCount).toBe(runAnalysis(model).segmentCount);
  });

  test('2000 is allowed', () => {
    expect(validateRows(buildHelixRows(2000), { sources: [buildSource(1, 0)] })).toMatchObject({
      segmentCount: 2000,
      errors: [],
    });
  });

  test.each([2002, 1e12])('%d is refused without building the mesh', segments => {
    expect(validateRows([[...DIPOLE_ROW, { segments }]]).errors).toEqual([
      { code: 'tooManySegments', segmentCount: segments },
    ]);
  });
});

describe('warnings', () => {
  test.each([
    ['a vertical with four radials', GROUND_PLANE_ROWS],
    [
      'two thick tubes end to end',
      [
        [0, 0, 0, 0, 2, 0, { radiusMm: 25 }],
        [0, 2, 0, 0, 4, 0, { radiusMm: 20 }],
      ],
    ],
    [
      'two legs joined by a very short wire',
      [
        [0, -5, 0, 0, 0, 0],
        [0, 0, 0, 0, 0.004, 0],
        [0, 0.004, 0, 0, 5, 0],
      ],
    ],
    [
      'fan dipole legs 2° apart',
      [
        [0, 0, 0, 0, 5, 0],
        [0, 0, 0, 0, 3, 0.1],
      ],
    ],
  ])('none for %s', (_, rows) => {
    expect(validateRows(rows).warnings).toEqual([]);
  });

  test.each([
    [{ code: 'shortSegment', wireIndex: 0 }, [[...DIPOLE_ROW, { radiusMm: 30, segments: 100 }]]],
    [{ code: 'shortSegment', wireIndex: 1 }, [DIPOLE_ROW, [0, 5, 0, 0, 5.003, 0]]],
    [{ code: 'longSegment', wireIndex: 0 }, [[...DIPOLE_ROW, { segments: 2 }]]],
    [
      { code: 'overlappingWires', wireIndex: 5, otherWireIndex: 2 },
      [...GROUND_PLANE_ROWS, GROUND_PLANE_ROWS[2]],
    ],
    [
      { code: 'overlappingWires', wireIndex: 1, otherWireIndex: 0 },
      [DIPOLE_ROW, [0, 4, 0, 0, 8, 0]],
    ],
    [
      {
        code: 'nearlyJoinedEnds',
        wireIndex: 1,
        end: 1,
        otherEnd: { wireIndex: 0, end: 2 },
        gapM: 0.003,
      },
      [DIPOLE_ROW, [0, 5, 0.003, 0, 5, 2]],
    ],
    [
      { code: 'endOnWireInterior', wireIndex: 1, end: 2, otherWireIndex: 0, otherPositionPct: 70 },
      [DIPOLE_ROW, [3, 2, 0, 0, 2, 0]],
    ],
  ])('%j', (expectedWarning, rows) => {
    expect(validateRows(rows).warnings).toEqual([expectedWarning]);
  });

  test('the list is bounded for 2000 identical wires', () => {
    expect(validateRows(Array(2000).fill(DIPOLE_ROW)).warnings.length).toBeLessThan(1000);
  });
});
