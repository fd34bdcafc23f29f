const position = { wireIndex: 0, positionPct: 25 };

/** A project that uses every field and every kind of wire and load. */
export const COMPLETE_PROJECT = {
  id: '0b9f6f0c-3c1e-4d5a-8f57-2f4d6a1c9e30',
  name: 'Диполь “20 m” 📡',
  comment: 'First line\nSecond line',
  templateId: 'half-wave-dipole',
  templateParams: {
    parameters: { frequencyMHz: 14.2, groundHeightM: null, note: 'NaN' },
    variableValues: { length: 10.24 },
  },
  createdAt: '2027-01-02T09:00:00.000Z',
  updatedAt: '2027-01-03T10:30:00.000Z',
  lastResultId: '7a1d2c54-9b0e-4f63-a1c8-5e3b7d90f412',
  measurement: {
    type: 'sweep',
    fileName: 'garden.s1p',
    points: [{ frequencyMHz: 14, zR: 61.5, zX: -12.25 }],
  },
  completedCutIds: ['leg'],
  geometry: {
    wires: [
      {
        ...{ x1: 0, y1: -5.12, z1: 0, x2: 0, y2: 5.12, z2: 0, radiusMm: 12.5, segments: 4 },
        taperSections: {
          origin: 'center',
          refinesEachSection: true,
          sections: [
            { lengthM: 2, radiusMm: 12.5 },
            { lengthM: Infinity, radiusMm: 8 },
          ],
        },
      },
      { x1: 1, y1: 2, z1: 3, x2: 4, y2: 5, z2: 6, radiusMm: 0, segments: -1 },
    ],
    sources: [{ wireIndex: 0, positionPct: 100 / 3, voltage: 1, phaseDeg: 90 }],
    loads: [
      { ...position, type: 'RLC', topology: 'parallel', r: 1, l: 8.2, c: 60, qualityFactor: 200 },
      { ...position, type: 'RX', r: 5, x: -30 },
      { ...position, type: 'Laplace', numerator: [0, 1e-6], denominator: [1] },
    ],
  },
  environment: {
    frequencyMHz: 14.2,
    groundType: 'real',
    groundPermittivity: 13,
    groundConductivity: 0.005,
    groundHeightM: 12,
    refImpedanceOhm: 75,
    solverMethod: 'pointMatching',
    conductorMaterial: 'aluminiumTube',
    insulation: { thicknessMm: 0.5, permittivity: 3.5 },
    loadsEnabled: false,
    maaSettings: {
      segmentation: {
        finestDivisor: 800,
        coarsestDivisor: 80,
        growthFactor: 2,
        endSegmentCount: 1,
      },
      rearAzimuthDeg: 120,
      rearElevationDeg: 60,
      refReactanceOhm: 0,
      autoVoltage: true,
      materialIndex: 4,
      title: 'Диполь',
      encoding: 'windows-1251',
      unknownLines: ['### Other ###', '1, 2'],
    },
  },
};
