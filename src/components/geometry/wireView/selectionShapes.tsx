import type { ReactElement } from 'react';
import { useAnimatedProps, useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import type { GeometryItem } from '../../../services/model/geometryItem';
import {
  projectPoint,
  type Projection,
  type ScreenPoint,
} from '../../../services/model/projection';
import type { Geometry, Wire } from '../../../services/model/types';
import type { Vector3 } from '../../../services/model/vector';
import { getEnd1, getEnd2 } from '../../../services/model/wireGeometry';
import type { Size } from '../../layout/useLayoutSize';
import { useColors } from '../../theme/theme';
import { createPolylinePath, EMPTY_PATH } from '../pathData';
import {
  AnimatedPath,
  ProjectedLines,
  ProjectedMarkers,
  type ProjectedProps,
} from '../projectedShapes';
import { measureProjectedWire } from './wireLabels';
import { findPositionPoint, flattenLines } from './wireScene';

/** The selected item, with its wire and the point that its callout refers to. */
export interface SceneSelection {
  item: GeometryItem;
  wire: Wire;
  anchor: Vector3;
  /** The callout goes on the side of the wire that faces away from this point. */
  center: Vector3;
}

const HALO_OPACITY = 0.17;
/** Off centre, where a source usually is. */
const WIRE_ANCHOR_POSITION_PCT = 27;
const CALLOUT_DISTANCE = 34;
const CALLOUT_HALF_WIDTH = 50;
const CALLOUT_TOP_MARGIN = 14;
/** Clears the view chips. */
const CALLOUT_BOTTOM_MARGIN = 62;

/** null when the item, or its wire, does not exist. */
export function resolveSelection(
  geometry: Geometry,
  item: GeometryItem,
  center: Vector3,
): SceneSelection | null {
  const position =
    item.type === 'wire'
      ? { wireIndex: item.index, positionPct: WIRE_ANCHOR_POSITION_PCT }
      : geometry[`${item.type}s`].at(item.index);
  const anchor = position && findPositionPoint(geometry.wires, position);
  return position && anchor
    ? { item, wire: geometry.wires[position.wireIndex], anchor, center }
    : null;
}

interface SelectionProps extends ProjectedProps {
  selection: SceneSelection;
}

export function SelectionHighlight({ projection, selection }: SelectionProps): ReactElement {
  const { geometryAccent, background } = useColors();
  const { item, wire, anchor } = selection;
  if (item.type !== 'wire') {
    return (
      <ProjectedMarkers
        projection={projection}
        points={[anchor]}
        size={32}
        fill={geometryAccent}
        fillOpacity={1.5 * HALO_OPACITY}
      />
    );
  }
  const lineProps = { projection, coordinates: flattenLines([wire]), stroke: geometryAccent };
  return (
    <>
      <ProjectedLines {...lineProps} strokeWidth={15} strokeOpacity={HALO_OPACITY} />
      <ProjectedLines {...lineProps} strokeWidth={4.5} />
      <ProjectedMarkers
        projection={projection}
        points={[getEnd1(wire), getEnd2(wire)]}
        size={9}
        fill={background}
        stroke={geometryAccent}
        strokeWidth={2}
      />
    </>
  );
}

/** Outside the antenna where there is room. null while the anchor is outside the drawing. */
function positionCallout(
  projection: Projection,
  { wire, anchor, center }: SceneSelection,
  { width, height }: Size,
): ScreenPoint | null {
  'worklet';
  const { x, y } = projectPoint(projection, anchor);
  if (x < 0 || x > width || y < 0 || y > height) return null;
  const { normal } = measureProjectedWire(projection, wire, center);
  const outerY = y + normal.y * CALLOUT_DISTANCE;
  const hasRoom =
    normal.y < 0 ? outerY > CALLOUT_TOP_MARGIN : outerY < height - CALLOUT_BOTTOM_MARGIN;
  const side = hasRoom ? 1 : -1;
  return {
    x: x + side * normal.x * (CALLOUT_DISTANCE + CALLOUT_HALF_WIDTH),
    y: y + side * normal.y * CALLOUT_DISTANCE,
  };
}

/** The centre of the selection's callout; null without a selection. */
export function useCalloutPosition(
  projection: DerivedValue<Projection>,
  selection: SceneSelection | null,
  { width, height }: Size,
): DerivedValue<ScreenPoint | null> {
  return useDerivedValue(
    () => selection && positionCallout(projection.get(), selection, { width, height }),
  );
}

export interface CalloutProps {
  calloutPosition: DerivedValue<ScreenPoint | null>;
}

export function CalloutLeader({
  projection,
  selection: { anchor },
  calloutPosition,
}: SelectionProps & CalloutProps): ReactElement {
  const colors = useColors();
  const animatedProps = useAnimatedProps(() => {
    const callout = calloutPosition.get();
    const start = projectPoint(projection.get(), anchor);
    return { d: callout === null ? EMPTY_PATH : createPolylinePath([start, callout]) };
  });
  return (
    <AnimatedPath animatedProps={animatedProps} stroke={colors.geometryAccent} strokeWidth={1} />
  );
}
