import type { AxisLayout, ElementPlane } from './elementLayout';
import type { NamedGroup } from './elementNames';
import { ZERO_VECTOR, type DerivedVariable, type GeometryChange } from './geometryChange';

const RANGE_FACTOR = 2;

/** The first plane stays where it is, or on a mirrored axis, the plane of symmetry. */
function widenGap(
  change: GeometryChange,
  layout: AxisLayout,
  gapIndex: number,
  growthM: number,
): void {
  const { axis, planes, isMirrored } = layout;
  planes.forEach((plane, planeIndex) => {
    const shiftM = (planeIndex > gapIndex ? growthM : 0) - (isMirrored ? growthM / 2 : 0);
    for (const element of plane.elements) {
      const translation = change.translations.get(element) ?? ZERO_VECTOR;
      change.translations.set(element, { ...translation, [axis]: translation[axis] + shiftM });
    }
  });
}

function namePlane(plane: ElementPlane, groups: NamedGroup[]): string {
  return groups.find(group => group.elements.includes(plane.elements[0]))?.name ?? '';
}

/** One variable for each gap between adjacent planes. Two gaps that are mirror images share one. */
export function deriveSpacingVariables(
  layout: AxisLayout,
  groups: NamedGroup[],
  isBoom: boolean,
): DerivedVariable[] {
  const { axis, planes, isMirrored } = layout;
  const gapCount = planes.length - 1;
  const variableCount = isMirrored ? Math.ceil(gapCount / 2) : gapCount;
  return planes.slice(0, variableCount).map((plane, gapIndex) => {
    const nextPlane = planes[gapIndex + 1];
    const gapM = nextPlane.positionM - plane.positionM;
    const gapIndices = new Set([gapIndex, isMirrored ? gapCount - 1 - gapIndex : gapIndex]);
    const label =
      isBoom && !isMirrored
        ? `${namePlane(plane, groups)} to ${namePlane(nextPlane, groups).toLowerCase()}`
        : `Spacing${variableCount > 1 ? ` ${gapIndex + 1}` : ''} along ${axis.toUpperCase()}`;
    return {
      variable: {
        id: `spacing.${axis}.${gapIndex}`,
        label,
        kind: 'spacing',
        value: gapM,
        minimum: gapM / RANGE_FACTOR,
        maximum: gapM * RANGE_FACTOR,
      },
      recordChange: (change, value) =>
        gapIndices.forEach(index => widenGap(change, layout, index, value - gapM)),
    };
  });
}
