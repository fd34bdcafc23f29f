import { minIndex } from 'd3-array';
import { useMemo, type ReactElement } from 'react';
import Svg from 'react-native-svg';
import { computeBounds } from '../../../services/model/bounds';
import { computeDistanceToLine } from '../../../services/model/polylines';
import {
  projectPoint,
  VIEW_ANGLES,
  type ScreenPoint,
  type ViewAngles,
} from '../../../services/model/projection';
import type { Vector3 } from '../../../services/model/vector';
import { getWavelengthM } from '../../../services/model/wavelength';
import { getEnd1, getEnd2 } from '../../../services/model/wireGeometry';
import type { SegmentCurrent } from '../../../services/solver/resultTypes';
import { AxisIndicator } from '../../geometry/AxisIndicator';
import { CameraArea } from '../../geometry/CameraArea';
import type { CameraSubject } from '../../geometry/cameraState';
import { LoadMarkers, ProjectedLines, SourceMarkers } from '../../geometry/projectedShapes';
import { useCamera, useProjection } from '../../geometry/useCamera';
import { flattenLines } from '../../geometry/wireView/wireScene';
import type { Size } from '../../layout/useLayoutSize';
import { MIN_TOUCH_TARGET } from '../../theme/metrics';
import { useColors } from '../../theme/theme';
import { PointCallout } from '../PointCallout';
import { createCurrentRibbons, type CurrentRibbon } from './currentRibbons';
import { RibbonShapes } from './RibbonShapes';

const MARGINS = { marginX: 36, marginTop: 44, marginBottom: 20 };
const MAX_FITTED_ORDINATE_COUNT = 80;
const MAX_WIRE_COUNT_FOR_BOLD_LINES = 30;

interface CurrentsViewProps extends Size {
  currents: SegmentCurrent[];
  frequencyMHz: number;
  sourcePoints: Vector3[];
  loadPoints: Vector3[];
  /** An index in `currents`. */
  selectedIndex: number;
  calloutText: string;
  /** The spoken summary. */
  label: string;
  onSelect: (segmentIndex: number) => void;
}

function createSubject(ribbons: CurrentRibbon[]): CameraSubject {
  const ordinates = ribbons.flatMap(ribbon => ribbon.ordinates);
  const { center, longestSideM } = computeBounds(ordinates);
  const stride = Math.ceil(ordinates.length / MAX_FITTED_ORDINATE_COUNT);
  const points = ordinates
    .filter((_, index) => index % stride === 0 || index === ordinates.length - 1)
    .flatMap(ordinate => [getEnd1(ordinate), getEnd2(ordinate)]);
  return { center, points, minExtent: 0.2 * longestSideM };
}

/** A long boom is seen more from its side, so that it spans the width of the drawing. */
function getInitialAngles(currents: SegmentCurrent[]): ViewAngles {
  const { size } = computeBounds(currents);
  return size.x > 1.5 * size.y ? { azimuthDeg: -120, elevationDeg: 20 } : VIEW_ANGLES.oblique;
}

/** The wires, each with a graph of its current's magnitude. A tap selects the nearest segment. */
export function CurrentsView({
  currents,
  frequencyMHz,
  sourcePoints,
  loadPoints,
  selectedIndex,
  calloutText,
  label,
  onSelect,
  ...size
}: CurrentsViewProps): ReactElement {
  const colors = useColors();
  const { ribbons, subject, initialAngles, wireCoordinates, segmentOrdinates } = useMemo(() => {
    const ribbons = createCurrentRibbons(currents, getWavelengthM(frequencyMHz));
    return {
      ribbons,
      subject: createSubject(ribbons),
      initialAngles: getInitialAngles(currents),
      wireCoordinates: flattenLines(ribbons.map(ribbon => ribbon.wire)),
      segmentOrdinates: ribbons.flatMap(ribbon => ribbon.ordinates.slice(1, -1)),
    };
  }, [currents, frequencyMHz]);
  const { wireIndex } = currents[selectedIndex];
  const selectedRibbons = useMemo(
    () => ribbons.filter(ribbon => ribbon.wireIndex === wireIndex),
    [ribbons, wireIndex],
  );
  const camera = useCamera(initialAngles);
  const projection = useProjection(camera, subject, { ...size, ...MARGINS });

  function selectNearestSegment(tap: ScreenPoint): void {
    const currentProjection = projection.get();
    const distances = segmentOrdinates.map(ordinate =>
      computeDistanceToLine(
        tap,
        projectPoint(currentProjection, getEnd1(ordinate)),
        projectPoint(currentProjection, getEnd2(ordinate)),
      ),
    );
    const nearestIndex = minIndex(distances);
    if (distances[nearestIndex] < MIN_TOUCH_TARGET) onSelect(nearestIndex);
  }

  return (
    <CameraArea {...size} camera={camera} label={label} onTap={selectNearestSegment}>
      <Svg {...size}>
        <RibbonShapes projection={projection} isMoving={camera.isMoving} ribbons={ribbons} />
        <RibbonShapes
          projection={projection}
          isMoving={camera.isMoving}
          ribbons={selectedRibbons}
          isEmphasized
        />
        <ProjectedLines
          projection={projection}
          coordinates={wireCoordinates}
          stroke={colors.geometryAccent}
          strokeWidth={ribbons.length > MAX_WIRE_COUNT_FOR_BOLD_LINES ? 1.6 : 3}
        />
        <ProjectedLines
          projection={projection}
          coordinates={flattenLines([segmentOrdinates[selectedIndex]])}
          stroke={colors.action}
          strokeWidth={1.2}
        />
        <LoadMarkers projection={projection} points={loadPoints} />
        <SourceMarkers projection={projection} points={sourcePoints} />
      </Svg>
      <AxisIndicator camera={camera} />
      <PointCallout
        {...size}
        projection={projection}
        point={getEnd2(segmentOrdinates[selectedIndex])}
        text={calloutText}
      />
    </CameraArea>
  );
}
