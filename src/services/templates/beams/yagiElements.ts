import { drawLength, listLength } from '../../drawing/dimensions';
import type { Dimension, Drawing, Polyline } from '../../drawing/drawing';
import { getMidpoint } from '../../drawing/outlines';
import { FIRST_WIRE_CENTER, type Element } from '../elements';
import type { LengthCorrection } from '../template';
import { computeBoomCorrectionM, type BoomParameters } from './boom';

/** Elements are listed from the reflector forward. */
export interface YagiElement {
  name: string;
  lengthM: number;
  positionM: number;
}

const DRIVEN_INDEX = 1;

export const DRIVEN_HALF_CORRECTION: LengthCorrection<'drivenM'> = {
  variableId: 'drivenM',
  partName: 'each half of the driven element',
  partCount: 2,
};

export function createYagiElements(elements: YagiElement[]): Element[] {
  return elements.map(({ name, lengthM, positionM }, index) => ({
    name,
    points: [
      [positionM, -lengthM / 2, 0],
      [positionM, lengthM / 2, 0],
    ],
    source: index === DRIVEN_INDEX ? FIRST_WIRE_CENTER : undefined,
  }));
}

function listBoomCorrection(correctionM: number): Dimension[] {
  if (correctionM === 0) return [];
  return [{ label: 'Boom correction, included', kind: 'boomCorrection', value: correctionM }];
}

/** Two or three elements across the page, with a dimension line for every length and spacing. */
export function createShortYagiDrawing(
  elements: YagiElement[],
  parameters: BoomParameters,
): Drawing {
  const correctionM = computeBoomCorrectionM(parameters);
  // A foreshortened boom lets the elements use the width of the screen.
  const boomScale = (0.32 * elements[0].lengthM) / elements[elements.length - 1].positionM;
  const wires = elements.map(({ lengthM, positionM }): Polyline => [
    [-lengthM / 2, boomScale * positionM],
    [lengthM / 2, boomScale * positionM],
  ]);
  const drivenPositionM = elements[DRIVEN_INDEX].positionM;
  const lengths = elements.map(({ name, lengthM }, index) =>
    drawLength(name, lengthM + correctionM, index === 0 ? 'bottom' : 'top', wires[index]),
  );
  const spacings = elements
    .map(({ name, positionM }, index) =>
      drawLength(`${name} spacing`, Math.abs(positionM - drivenPositionM), 'right', [
        wires[index][1],
        wires[DRIVEN_INDEX][1],
      ]),
    )
    .filter((_spacing, index) => index !== DRIVEN_INDEX);
  return {
    wires,
    sources: [getMidpoint(wires[DRIVEN_INDEX])],
    supports: [wires.map(getMidpoint)],
    captions: elements.map(({ name, positionM }, index) => ({
      text: name,
      point: [((index === 0 ? 1 : -1) * elements[0].lengthM) / 4, boomScale * positionM],
      side: index === 0 ? 'top' : 'bottom',
    })),
    dimensions: [...lengths, ...spacings, ...listBoomCorrection(correctionM)],
  };
}

/** The boom across the page, with each element's length and position in the table. */
export function createBoomDrawing(
  elements: YagiElement[],
  sourcePositionM: number,
  boomDimensions: Dimension[],
): Drawing {
  const boomLengthM = elements[elements.length - 1].positionM;
  // At true scale, the elements of a 14 λ boom would be a few points long.
  const lengthScale = Math.max(1, (0.3 * boomLengthM) / elements[0].lengthM);
  const wires = elements.map(({ lengthM, positionM }): Polyline => [
    [positionM, (-lengthScale * lengthM) / 2],
    [positionM, (lengthScale * lengthM) / 2],
  ]);
  const lengths = elements.map(({ name, lengthM, positionM }, index): Dimension => {
    const isEndElement = index === 0 || index === elements.length - 1;
    const dimension = isEndElement
      ? drawLength(name, lengthM, index === 0 ? 'left' : 'right', wires[index])
      : listLength(name, lengthM);
    return { ...dimension, positionM };
  });
  return {
    wires,
    sources: [[sourcePositionM, 0]],
    supports: [
      [
        [0, 0],
        [boomLengthM, 0],
      ],
    ],
    dimensions: [
      drawLength('Boom', boomLengthM, 'bottom', [wires[0][0], wires[wires.length - 1][0]]),
      ...lengths,
      ...boomDimensions,
    ],
  };
}

export function createLongYagiDrawing(
  elements: YagiElement[],
  parameters: BoomParameters,
): Drawing {
  const correctionM = computeBoomCorrectionM(parameters);
  return createBoomDrawing(
    elements.map(element => ({ ...element, lengthM: element.lengthM + correctionM })),
    elements[DRIVEN_INDEX].positionM,
    listBoomCorrection(correctionM),
  );
}
