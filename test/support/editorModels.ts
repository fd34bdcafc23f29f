import { DEFAULT_ENVIRONMENT } from '../../src/services/model/defaults';

/** Each row is x1, y1, z1, x2, y2, z2, then optionally the wire's other fields. */
export function buildModel(rows, { sources = [], loads = [], ...environment } = {}) {
  const wires = rows.map(([x1, y1, z1, x2, y2, z2, fields]) => ({
    ...{ x1, y1, z1, x2, y2, z2, radiusMm: 1, segments: -1 },
    ...fields,
  }));
  return {
    geometry: { wires, sources, loads },
    environment: { ...DEFAULT_ENVIRONMENT, ...environment },
  };
}

export function buildSource(wireIndex, positionPct = 50) {
  return { wireIndex, positionPct, voltage: 1, phaseDeg: 0 };
}

export function buildCoil(wireIndex, positionPct = 50) {
  return {
    wireIndex,
    positionPct,
    type: 'RLC',
    topology: 'series',
    r: 0,
    l: 5,
    c: 0,
    qualityFactor: 200,
  };
}

export const DIPOLE_ROW = [0, -5, 0, 0, 5, 0];

/** An upright square of four joined wires. */
export const LOOP_ROWS = [
  [0, 0, 0, 0, 5, 0],
  [0, 5, 0, 0, 5, 5],
  [0, 5, 5, 0, 0, 5],
  [0, 0, 5, 0, 0, 0],
];

/** A 10 m dipole: 4 m of 20 mm tube at the centre, then 2 m of 16 mm and 1 m of 12 mm per side. */
export const STEPPED_DIPOLE_ROW = [
  ...DIPOLE_ROW,
  {
    radiusMm: 10,
    taperSections: {
      origin: 'center',
      refinesEachSection: false,
      sections: [
        { lengthM: 4, radiusMm: 10 },
        { lengthM: 2, radiusMm: 8 },
        { lengthM: 1, radiusMm: 6 },
      ],
    },
  },
];

/** An upright helix of joined wires, 100 to a turn. */
export function buildHelixRows(wireCount) {
  const getPoint = index => {
    const angleRad = (2 * Math.PI * index) / 100;
    return [2 * Math.cos(angleRad), 2 * Math.sin(angleRad), index / 400].map(value =>
      Number(value.toFixed(4)),
    );
  };
  return Array.from({ length: wireCount }, (_, index) => [
    ...getPoint(index),
    ...getPoint(index + 1),
    { segments: 1 },
  ]);
}
