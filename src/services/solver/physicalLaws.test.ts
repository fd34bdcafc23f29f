import fc from 'fast-check';
import { buildSource } from '../../../test/support/editorModels';
import {
  buildIdealModel,
  buildResistor,
  changeEnvironment,
  changeGeometry,
  ignoreProgress,
  runAnalysis,
  solveOnce,
} from '../../../test/support/solverModels';
import { createEndpoints, getEnd1, getEnd2, getWireLengthM } from '../model/wireGeometry';
import { computeGammaError } from '../rf/swr';
import { computeRadiatedPowerW } from './farField/radiatedPower';
import { validateModel } from './validation/validateModel';

const PARAMETERS = { seed: 20, numRuns: 40 };

const createDecimalArbitrary = (min, max) =>
  fc.noBias(fc.integer({ min: 1000 * min, max: 1000 * max })).map(value => value / 1000);
const coordinateArbitrary = createDecimalArbitrary(-0.4, 0.4);
const pointArbitrary = fc.tuple(coordinateArbitrary, coordinateArbitrary, coordinateArbitrary);
const positionArbitrary = fc.integer({ min: 10, max: 90 });

/** Wires between five points, which form bends, junctions, loops and separate elements. */
const modelArbitrary = fc
  .record({
    points: fc.array(pointArbitrary, { minLength: 5, maxLength: 5 }),
    edges: fc.shuffledSubarray(
      [
        [0, 1],
        [1, 2],
        [2, 0],
        [1, 3],
        [4, 1],
        [3, 4],
      ],
      { minLength: 2 },
    ),
    radiiMm: fc.array(createDecimalArbitrary(0.05, 2), { minLength: 6, maxLength: 6 }),
    sourcePct: positionArbitrary,
    loadPct: positionArbitrary,
  })
  .map(({ points, edges, radiiMm, sourcePct, loadPct }) =>
    buildIdealModel(
      edges.map(([start, end], index) => [
        ...points[start],
        ...points[end],
        { radiusMm: radiiMm[index] },
      ]),
      {
        sources: [buildSource(0, sourcePct)],
        loads: [{ ...buildResistor(1, loadPct, 40), x: 75 }],
      },
    ),
  )
  .filter(model => model.geometry.wires.every(wire => getWireLengthM(wire) > 0.05))
  .filter(model => validateModel(model).warnings.length === 0);

function transformPoints(model, transformPoint) {
  const wires = model.geometry.wires.map(wire => ({
    ...wire,
    ...createEndpoints(transformPoint(getEnd1(wire)), transformPoint(getEnd2(wire))),
  }));
  return changeGeometry(model, { wires });
}

function changePositions(model, wires, changePosition) {
  const [sources, loads] = [model.geometry.sources, model.geometry.loads].map(items =>
    items.map(item => ({ ...item, ...changePosition(item) })),
  );
  return changeGeometry(model, { wires, sources, loads });
}

function moveModel(model, amount) {
  return transformPoints(model, ({ x, y, z }) => ({
    x: x + 100 * amount,
    y: y - amount,
    z: z + 7,
  }));
}

function turnModel(model, angleRad) {
  const [sine, cosine] = [Math.sin(angleRad), Math.cos(angleRad)];
  const turnAndCycleAxes = ({ x, y, z }) => ({
    x: z,
    y: x * cosine - y * sine,
    z: x * sine + y * cosine,
  });
  return transformPoints(model, point => turnAndCycleAxes(turnAndCycleAxes(point)));
}

function reverseWires(model) {
  const wires = model.geometry.wires.map(wire => ({
    ...wire,
    ...createEndpoints(getEnd2(wire), getEnd1(wire)),
  }));
  return changePositions(model, wires, ({ positionPct }) => ({ positionPct: 100 - positionPct }));
}

function reorderWires(model) {
  const wires = [...model.geometry.wires].reverse();
  return changePositions(model, wires, ({ wireIndex }) => ({
    wireIndex: wires.length - 1 - wireIndex,
  }));
}

function scaleModel(model, exponent) {
  const factor = 10 ** exponent;
  const scaled = transformPoints(model, ({ x, y, z }) => ({
    x: x * factor,
    y: y * factor,
    z: z * factor,
  }));
  const wires = scaled.geometry.wires.map(wire => ({ ...wire, radiusMm: wire.radiusMm * factor }));
  return changeEnvironment(changeGeometry(scaled, { wires }), {
    frequencyMHz: model.environment.frequencyMHz / factor,
  });
}

test.each([
  ['moving', moveModel],
  ['turning', turnModel],
  ['reversing the wires of', reverseWires],
  ['reordering the wires of', reorderWires],
  ['scaling', scaleModel],
])('%s a model leaves its impedance and gain unchanged', (_, transformModel) => {
  const property = fc.property(modelArbitrary, createDecimalArbitrary(-0.9, 4), (model, amount) => {
    const expected = solveOnce(model);
    const actual = solveOnce(transformModel(model, amount));
    expect(computeGammaError(actual, expected, 50)).toBeLessThan(0.001);
    expect(Math.abs(actual.gainDbi - expected.gainDbi)).toBeLessThan(0.02);
  });
  fc.assert(property, PARAMETERS);
});

test('exchanging a source and an ammeter leaves the measured current unchanged', () => {
  const property = fc.property(modelArbitrary, positionArbitrary, (model, positionPct) => {
    const positions = [model.geometry.sources[0], buildSource(1, positionPct)];
    const [first, second] = [0, 1].map(ammeterIndex => {
      const sources = positions.map((source, index) => ({
        ...source,
        voltage: index === ammeterIndex ? 0 : 1,
      }));
      const { mesh, currents } = solveOnce(changeGeometry(model, { sources }));
      const half = mesh.sourceHalves[ammeterIndex];
      return { re: currents.re[half], im: currents.im[half] };
    });
    expect(Math.hypot(first.re - second.re, first.im - second.im)).toBeLessThan(
      1e-6 * Math.hypot(first.re, first.im),
    );
  });
  fc.assert(property, PARAMETERS);
});

test('radiated plus lost power equals input power within 2%', () => {
  const property = fc.property(modelArbitrary, losslessModel => {
    const model = changeEnvironment(losslessModel, { conductorMaterial: 'iron' });
    const { farField, inputPowerW } = solveOnce(model);
    const { wireLossPct, loadLossPct } = runAnalysis(model, 'sphere').powerSplit;
    const radiatedPct = (100 * computeRadiatedPowerW(farField, ignoreProgress)) / inputPowerW;
    expect(Math.abs(radiatedPct + wireLossPct + loadLossPct - 100)).toBeLessThan(2);
  });
  fc.assert(property, PARAMETERS);
});
