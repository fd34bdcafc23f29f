import type { Model } from '../../model/types';
import { getWavelengthM } from '../../model/wavelength';
import { findConnectedElements, type ConnectedElement } from './connectedElements';
import { groupByKey } from './groupByKey';

const AXES = ['x', 'y', 'z'] as const;

export type Axis = (typeof AXES)[number];

/** The elements that share one coordinate on an axis. */
export interface ElementPlane {
  positionM: number;
  elements: ConnectedElement[];
}

export interface AxisLayout {
  axis: Axis;
  /** In order of position. */
  planes: ElementPlane[];
  centerM: number;
  /** Whether the elements are symmetric about centerM. */
  isMirrored: boolean;
}

export interface ElementLayout {
  elements: ConnectedElement[];
  /** Elements that are mirror images of each other, such as those of two stacked Yagis. */
  symmetricGroups: ConnectedElement[][];
  /** In descending order of plane count, so a beam's boom lies along the first. */
  axes: AxisLayout[];
  /** Lengths and positions that differ by less than this count as equal. */
  toleranceM: number;
}

const TOLERANCE_WAVELENGTHS = 1e-4;
const MIN_PLANE_SPACING_WAVELENGTHS = 2e-3;

function findPlanes(elements: ConnectedElement[], axis: Axis, minSpacingM: number): ElementPlane[] {
  const planes: ElementPlane[] = [];
  const sorted = [...elements].sort((first, second) => first.anchor[axis] - second.anchor[axis]);
  for (const element of sorted) {
    const lastPlane = planes[planes.length - 1];
    const positionM = element.anchor[axis];
    if (lastPlane && positionM - lastPlane.positionM < minSpacingM)
      lastPlane.elements.push(element);
    else planes.push({ positionM, elements: [element] });
  }
  return planes;
}

/** Equal for two elements that are alike, and are mirror images on mirrorAxes. */
function getSymmetryKey(
  { anchor, lengthM, wireIndices, isFed }: ConnectedElement,
  mirrorAxes: Pick<AxisLayout, 'axis' | 'centerM'>[],
  toleranceM: number,
): string {
  const position = { ...anchor };
  for (const { axis, centerM } of mirrorAxes) position[axis] = Math.abs(anchor[axis] - centerM);
  const lengthsM = [lengthM, position.x, position.y, position.z];
  return [
    wireIndices.length,
    isFed,
    lengthsM.map(valueM => Math.round(valueM / toleranceM)),
  ].join();
}

function layOutAxis(elements: ConnectedElement[], axis: Axis, wavelengthM: number): AxisLayout {
  const toleranceM = TOLERANCE_WAVELENGTHS * wavelengthM;
  const positionsM = elements.map(element => element.anchor[axis]);
  const centerM = (Math.min(...positionsM) + Math.max(...positionsM)) / 2;
  const isMirrored = groupByKey(
    elements.filter(element => Math.abs(element.anchor[axis] - centerM) > toleranceM),
    element => getSymmetryKey(element, [{ axis, centerM }], toleranceM),
  ).every(group => group.length % 2 === 0);
  const planes = findPlanes(elements, axis, MIN_PLANE_SPACING_WAVELENGTHS * wavelengthM);
  return { axis, planes, centerM, isMirrored };
}

export function computeElementLayout(model: Model): ElementLayout {
  const wavelengthM = getWavelengthM(model.environment.frequencyMHz);
  const toleranceM = TOLERANCE_WAVELENGTHS * wavelengthM;
  const elements = findConnectedElements(model);
  // Between axes with equally many planes, the mirrored one is the stack and the other the boom.
  const getRank = (layout: AxisLayout): number =>
    layout.planes.length - Number(layout.isMirrored) / 2;
  const axes = AXES.map(axis => layOutAxis(elements, axis, wavelengthM)).sort(
    (first, second) => getRank(second) - getRank(first),
  );
  const mirrorAxes = axes.filter(layout => layout.isMirrored);
  const symmetricGroups = groupByKey(elements, element =>
    getSymmetryKey(element, mirrorAxes, toleranceM),
  );
  return { elements, symmetricGroups, axes, toleranceM };
}
