import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { findElements } from '../../../services/model/connectivity';
import {
  projectPoint,
  type Projection,
  type ScreenPoint,
} from '../../../services/model/projection';
import type { Geometry, WireEndpoints } from '../../../services/model/types';
import type { Vector3 } from '../../../services/model/vector';
import { getEnd1, getEnd2, getPointOnWire } from '../../../services/model/wireGeometry';
import { createStylesHook } from '../../theme/theme';
import { FloatingLabel } from '../FloatingLabel';
import type { ProjectedProps } from '../projectedShapes';

/** More numbers than this would cover the drawing. */
const MAX_NUMBERED_WIRE_COUNT = 12;
/** In points. */
const MIN_NUMBERED_LENGTH = 20;
const NUMBER_OFFSET = 12;
const END_BADGE_SIZE = 22;
const MIN_BADGE_SPACING = 30;
const MARKER_CLEARANCE = 20;
/** A wire that appears shorter is seen end on, and has no direction on the screen. */
const MIN_DIRECTED_LENGTH = 0.01;

/**
 * The length of a wire on the screen, and its unit normal on the side away from `center`. For a
 * wire that passes through `center`, the normal points up.
 */
export function measureProjectedWire(
  projection: Projection,
  wire: WireEndpoints,
  center: Vector3,
): { length: number; normal: ScreenPoint } {
  'worklet';
  const start = projectPoint(projection, { x: wire.x1, y: wire.y1, z: wire.z1 });
  const end = projectPoint(projection, { x: wire.x2, y: wire.y2, z: wire.z2 });
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  if (length < MIN_DIRECTED_LENGTH) return { length, normal: { x: 0, y: -1 } };
  const signedLength = end.x < start.x ? -length : length;
  const up = { x: (end.y - start.y) / signedLength, y: (start.x - end.x) / signedLength };
  const origin = projectPoint(projection, center);
  const isCenterAbove = up.x * (origin.x - start.x) + up.y * (origin.y - start.y) > 1;
  return { length, normal: isCenterAbove ? { x: -up.x, y: -up.y } : up };
}

/** The point beyond `end` by `fraction` of the line's length. */
function extrapolateLine(start: ScreenPoint, end: ScreenPoint, fraction: number): ScreenPoint {
  'worklet';
  return { x: end.x + (end.x - start.x) * fraction, y: end.y + (end.y - start.y) * fraction };
}

interface WireNumbersProps extends ProjectedProps {
  geometry: Geometry;
  /** Each number goes on the side of its wire that faces away from this point. */
  center: Vector3;
  omittedWireIndex: number | null;
}

export function WireNumbers({
  geometry,
  omittedWireIndex,
  ...props
}: WireNumbersProps): (ReactElement | null)[] {
  const { wires, sources, loads } = geometry;
  if (wires.length > MAX_NUMBERED_WIRE_COUNT) return [];
  const isolatedIndices = findElements(wires)
    .filter(indices => indices.length === 1)
    .flat();
  return wires.map((wire, wireIndex) => {
    if (wireIndex === omittedWireIndex) return null;
    if (isolatedIndices.includes(wireIndex)) {
      return (
        <TipNumber
          key={wireIndex}
          projection={props.projection}
          wire={wire}
          number={wireIndex + 1}
        />
      );
    }
    const hasMarker = [...sources, ...loads].some(position => position.wireIndex === wireIndex);
    const anchor = getPointOnWire(wire, hasMarker ? 72 : 56);
    return (
      <WireNumber key={wireIndex} {...props} wire={wire} anchor={anchor} number={wireIndex + 1} />
    );
  });
}

interface TipNumberProps extends ProjectedProps {
  wire: WireEndpoints;
  number: number;
}

/** Beyond end 2, because a number between two parallel elements could belong to either. */
function TipNumber({ projection, wire, number }: TipNumberProps): ReactElement {
  const [end1, end2] = [getEnd1(wire), getEnd2(wire)];
  const position = useDerivedValue(() => {
    const start = projectPoint(projection.get(), end1);
    const tip = projectPoint(projection.get(), end2);
    const length = Math.hypot(tip.x - start.x, tip.y - start.y);
    return length < MIN_NUMBERED_LENGTH
      ? null
      : extrapolateLine(start, tip, NUMBER_OFFSET / length);
  });
  return <FloatingLabel position={position}>{number}</FloatingLabel>;
}

interface WireNumberProps extends TipNumberProps {
  anchor: Vector3;
  center: Vector3;
}

function WireNumber({ projection, wire, anchor, center, number }: WireNumberProps): ReactElement {
  const position = useDerivedValue(() => {
    const { length, normal } = measureProjectedWire(projection.get(), wire, center);
    if (length < MIN_NUMBERED_LENGTH) return null;
    const { x, y } = projectPoint(projection.get(), anchor);
    return { x: x + normal.x * NUMBER_OFFSET, y: y + normal.y * NUMBER_OFFSET };
  });
  return <FloatingLabel position={position}>{number}</FloatingLabel>;
}

interface EndBadgeProps extends ProjectedProps {
  point: Vector3;
  oppositePoint: Vector3;
  /** Puts the badge beyond the end, where it cannot cover a source or load. */
  clearsEnd: boolean;
  end: 1 | 2;
  isActive: boolean;
}

/** The number of a wire's end. The end that is being edited is filled. */
export function EndBadge({
  projection,
  point,
  oppositePoint,
  clearsEnd,
  end,
  isActive,
}: EndBadgeProps): ReactElement {
  const styles = useStyles();
  const position = useDerivedValue<ScreenPoint | null>(() => {
    const { x, y } = projectPoint(projection.get(), point);
    const opposite = projectPoint(projection.get(), oppositePoint);
    const length = Math.hypot(x - opposite.x, y - opposite.y);
    // The badges of a short wire move apart until they no longer overlap.
    const offset = clearsEnd ? MARKER_CLEARANCE : Math.max((MIN_BADGE_SPACING - length) / 2, 0);
    if (length < MIN_DIRECTED_LENGTH) return { x: x + (end === 1 ? -offset : offset), y };
    return extrapolateLine(opposite, { x, y }, offset / length);
  });
  return (
    <FloatingLabel
      position={position}
      color={isActive ? 'surface' : 'geometryAccent'}
      backgroundColor={isActive ? 'geometryAccent' : 'background'}
      style={styles.endBadge}
    >
      {end}
    </FloatingLabel>
  );
}

const useStyles = createStylesHook(colors => ({
  endBadge: {
    width: END_BADGE_SIZE,
    height: END_BADGE_SIZE,
    paddingHorizontal: 0,
    paddingVertical: 0,
    borderRadius: END_BADGE_SIZE / 2,
    borderWidth: 1.6,
    borderColor: colors.geometryAccent,
  },
}));
