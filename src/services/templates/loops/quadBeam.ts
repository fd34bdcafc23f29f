import { cumsum, pairs } from 'd3-array';
import { drawLength, listLength } from '../../drawing/dimensions';
import type { Drawing, Polyline } from '../../drawing/drawing';
import { createRectangle, getMidpoint } from '../../drawing/outlines';
import { evaluatePolynomial } from '../designCurves';
import { FIRST_WIRE_CENTER, type Element } from '../elements';
import type { CommonParameters } from '../parameterField';
import {
  defineLength,
  defineSpacing,
  defineTemplate,
  type Template,
  type VariableDefinition,
} from '../template';
import { getWireScale } from '../wireFormulas';

/** One square, in wavelengths. `spacing` is the gap behind it. */
interface LoopSize {
  perimeter: number;
  spacing: number;
}

interface QuadBeamDesign extends Pick<Template, 'id' | 'name' | 'description' | 'getFeed'> {
  /** From the reflector forward. `evaluateFit` evaluates a polynomial at the wire's log₁₀ d. */
  computeLoops(evaluateFit: (coefficients: number[]) => number): LoopSize[];
}

const DRIVEN_INDEX = 1;

/** `spacingName` labels the gap behind the loop. */
const LOOPS = [
  { id: 'reflector', name: 'Reflector', spacingName: '' },
  { id: 'driven', name: 'Driven loop', spacingName: 'Reflector spacing' },
  { id: 'director1', name: 'Director 1', spacingName: 'Director 1 spacing' },
  { id: 'director2', name: 'Director 2', spacingName: 'Director 2 spacing' },
];

interface Loop {
  name: string;
  spacingName: string;
  perimeterM: number;
  positionM: number;
}

function listLoops(values: Record<string, number>): Loop[] {
  const loops = LOOPS.filter(({ id }) => `${id}M` in values);
  const positionsM = cumsum(loops, ({ id }) => values[`${id}SpacingM`] ?? 0);
  return loops.map((loop, index) => ({
    ...loop,
    perimeterM: values[`${loop.id}M`],
    positionM: positionsM[index],
  }));
}

function createSquare({ name, perimeterM, positionM }: Loop, index: number): Element {
  const halfSideM = perimeterM / 8;
  const { outline } = createRectangle([-halfSideM, -halfSideM], [halfSideM, halfSideM]);
  return {
    name,
    points: outline.map(([y, z]) => [positionM, y, z]),
    source: index === DRIVEN_INDEX ? FIRST_WIRE_CENTER : undefined,
  };
}

function createQuadDrawing(loops: Loop[]): Drawing {
  const wires = loops.map((loop, index): Polyline =>
    createSquare(loop, index).points.map(([x, y, z]) => [x + 0.45 * y, z + 0.25 * y]),
  );
  const spreaders = wires.flatMap(corners => [
    [corners[0], corners[2]],
    [corners[1], corners[3]],
  ]);
  const lastIndex = loops.length - 1;
  const sides = loops.map(({ name, perimeterM }, index) => {
    const [nearBottom, farBottom, farTop, nearTop] = wires[index];
    const label = `${name} side`;
    if (index === 0) return drawLength(label, perimeterM / 4, 'left', [nearBottom, nearTop]);
    if (index < lastIndex) return listLength(label, perimeterM / 4);
    return drawLength(label, perimeterM / 4, 'right', [farBottom, farTop]);
  });
  const spacings = pairs(loops).map(([rear, front], index) =>
    drawLength(front.spacingName, front.positionM - rear.positionM, 'bottom', [
      wires[index][0],
      wires[index + 1][0],
    ]),
  );
  return {
    wires,
    sources: [getMidpoint(wires[DRIVEN_INDEX])],
    supports: [loops.map(({ positionM }) => [positionM, 0]), ...spreaders],
    dimensions: [
      ...sides,
      ...spacings,
      ...loops.map(({ name, perimeterM }) => listLength(`${name} perimeter`, perimeterM)),
    ],
  };
}

/** A beam of coaxial squares. Its loops were optimized together, so it has no trim plan. */
export function defineQuadBeam({ computeLoops, ...identity }: QuadBeamDesign): Template {
  return defineTemplate<CommonParameters, string>({
    ...identity,
    shortName: identity.name,
    groupId: 'loops',
    defaultFrequencyMHz: 145,
    bandRangeMHz: [7, 1300],
    defaultWireDiameterMm: 2,
    relativeDiameterRange: [3.16e-5, 1e-2],
    heightReference: 'the boom',
    offersInsulation: true,

    computeVariables(parameters) {
      const { wavelengthM, wireWavelengthM, relativeDiameter } = getWireScale(parameters);
      const variables: Record<string, VariableDefinition> = {};
      const sizes = computeLoops(fit => evaluatePolynomial(fit, Math.log10(relativeDiameter)));
      sizes.forEach(({ perimeter, spacing }, index) => {
        const { id, name, spacingName } = LOOPS[index];
        variables[`${id}M`] = defineLength(`${name} perimeter`, perimeter * wireWavelengthM);
        if (index > 0)
          variables[`${id}SpacingM`] = defineSpacing(spacingName, spacing * wavelengthM);
      });
      return variables;
    },

    getLengthCorrection: () => ({
      variableId: 'drivenM',
      partName: 'the driven loop',
      partCount: 1,
    }),
    createElements: values => listLoops(values).map(createSquare),

    createDrawing: values => createQuadDrawing(listLoops(values)),
  });
}
