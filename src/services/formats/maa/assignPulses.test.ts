import fc from 'fast-check';
import {
  FULL_FEATURED_MAA_TEXT,
  importMaaText,
  importSections,
} from '../../../../test/support/maaFiles';
import { computeDistance } from '../../model/vector';
import { getPointOnWire } from '../../model/wireGeometry';
import { exportMaa } from './exportMaa';
import { importMaa } from './importMaa';
import { assignPulses } from './assignPulses';

const DIPOLE = '0, -5, 0, 0, 5, 0, 0.001, -1';
const [RADIATOR, FIRST_RADIAL, SECOND_RADIAL] = ['0, 0, 5', '5, 0, 0', '-5, 0, 0'].map(
  end2 => `0, 0, 0, ${end2}, 0.001, -1`,
);

function createSource(wireIndex, positionPct) {
  return { wireIndex, positionPct, voltage: 1, phaseDeg: 0 };
}

function createLoad(wireIndex, positionPct) {
  return { wireIndex, positionPct, type: 'RX', r: 10, x: 100 };
}

function assignPulsesOnWires(wires, sources, loads = []) {
  const { geometry, environment } = importSections({ wires, sources: [] });
  return assignPulses({ geometry: { ...geometry, sources, loads }, environment });
}

test('a centre source needs no split', () => {
  expect(assignPulsesOnWires([DIPOLE], [createSource(0, 50)]).splitCount).toBe(0);
});

test('a source between two pulses splits its wire there', () => {
  expect(assignPulsesOnWires([DIPOLE], [createSource(0, 37.5)]).geometry).toMatchObject({
    wires: [
      { y1: -5, y2: -1.25 },
      { y1: -1.25, y2: 5 },
    ],
    sources: [{ wireIndex: 1, positionPct: 0 }],
  });
});

test('a symmetric pair of loads leaves the centre section whole', () => {
  const loads = [createLoad(0, 21), createLoad(0, 79)];
  expect(assignPulsesOnWires([DIPOLE], [createSource(0, 50)], loads).splitCount).toBe(2);
});

test('two positions a rounding error apart share one split', () => {
  expect(
    assignPulsesOnWires([DIPOLE], [createSource(0, 37.5 - 1e-9)], [createLoad(0, 37.5)]).splitCount,
  ).toBe(1);
});

describe('a source one segment inside a wire, after a 3% change of frequency,', () => {
  function countSplits(wires) {
    const { geometry, environment } = importSections({ wires, sources: ['w1b, 0, 1'] });
    return assignPulses({ geometry, environment: { ...environment, frequencyMHz: 14.626 } })
      .splitCount;
  }

  test('keeps its pulse beside a junction', () => {
    expect(countSplits([RADIATOR, FIRST_RADIAL])).toBe(0);
  });

  test('splits the wire beside a free end, where its distance sets the impedance', () => {
    expect(countSplits(['0, 0, 0, 0, 20, 0, 0.001, -1'])).toBe(1);
  });
});

describe('a source on the earliest wire of a junction', () => {
  test('moves to the other wire of two', () => {
    const { geometry } = assignPulsesOnWires(
      ['0, 0, 5, 0, 0, 0, 0.001, -1', FIRST_RADIAL],
      [createSource(0, 100)],
    );
    expect(geometry.sources).toEqual([createSource(1, 0)]);
  });

  test('is reversed when the other wire points the opposite way', () => {
    const { geometry } = assignPulsesOnWires([RADIATOR, FIRST_RADIAL], [createSource(0, 0)]);
    expect(geometry.sources).toEqual([{ ...createSource(1, 0), phaseDeg: 180 }]);
  });

  test('stays on its wire, which moves last, when three wires meet', () => {
    const { geometry } = assignPulsesOnWires(
      [RADIATOR, FIRST_RADIAL, SECOND_RADIAL],
      [createSource(0, 0)],
    );
    expect(geometry).toMatchObject({
      wires: [{ x2: 5 }, { x2: -5 }, { z2: 5 }],
      sources: [createSource(2, 0)],
    });
  });

  test('does not displace a load at the same junction', () => {
    const placement = assignPulsesOnWires(
      [RADIATOR, FIRST_RADIAL, SECOND_RADIAL],
      [createSource(0, 0)],
      [createLoad(1, 0)],
    );
    expect(placement.isInset).toBe(false);
  });

  test('keeps its pulse when every other wire there has a load', () => {
    const loads = [createLoad(1, 0), createLoad(2, 0)];
    expect(
      assignPulsesOnWires([RADIATOR, FIRST_RADIAL, SECOND_RADIAL], [createSource(0, 0)], loads),
    ).toMatchObject({
      geometry: { sources: [{ positionPct: 0 }] },
      isInset: true,
    });
  });
});

test('sources and loads are within 1 mm of their points after export at any frequency', () => {
  const { draft: original } = importMaaText(FULL_FEATURED_MAA_TEXT);
  const position = fc.tuple(fc.nat(2), fc.double({ min: 0, max: 99, noNaN: true }));
  const getPoints = ({ wires, sources, loads }) =>
    [...sources, ...loads].map(({ wireIndex, positionPct }) =>
      getPointOnWire(wires[wireIndex], positionPct),
    );
  const frequency = fc.double({ min: 1, max: 60, noNaN: true });
  const property = fc.property(position, position, frequency, (source, load, frequencyMHz) => {
    const geometry = {
      ...original.geometry,
      sources: [createSource(...source)],
      loads: [createLoad(...load)],
    };
    const { file } = exportMaa({
      ...original,
      geometry,
      environment: { ...original.environment, frequencyMHz },
    });
    const expectedPoints = getPoints(geometry);
    getPoints(importMaa(file.bytes, file.fileName).draft.geometry).forEach((point, index) => {
      expect(computeDistance(point, expectedPoints[index])).toBeLessThan(0.001);
    });
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});
