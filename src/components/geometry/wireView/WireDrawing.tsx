import type { ReactElement } from 'react';
import Svg from 'react-native-svg';
import { getEndpoint } from '../../../services/model/connectivity';
import { getItemName } from '../../../services/model/geometryItem';
import type { Model } from '../../../services/model/types';
import { getWireLengthM } from '../../../services/model/wireGeometry';
import { formatQuantity, type Quantity } from '../../../services/units/quantity';
import type { Size } from '../../layout/useLayoutSize';
import { useColors } from '../../theme/theme';
import { useUnits } from '../../theme/units';
import { FloatingLabel } from '../FloatingLabel';
import {
  LoadMarkers,
  ProjectedLines,
  SourceMarkers,
  type ProjectedProps,
} from '../projectedShapes';
import { GroundGrid, HeightLabel, HeightLinePath } from './groundShapes';
import {
  CalloutLeader,
  SelectionHighlight,
  useCalloutPosition,
  type CalloutProps,
  type SceneSelection,
} from './selectionShapes';
import { EndBadge, WireNumbers } from './wireLabels';
import type { WireScene } from './wireScene';

interface WireDrawingProps extends ProjectedProps, Size {
  model: Model;
  scene: WireScene;
  selection: SceneSelection | null;
  isEditing: boolean;
  activeEnd: 1 | 2 | null;
}

export function WireDrawing(props: WireDrawingProps): ReactElement {
  const { projection, selection, isEditing } = props;
  const calloutPosition = useCalloutPosition(projection, isEditing ? null : selection, props);
  return (
    <>
      <Shapes {...props} calloutPosition={calloutPosition} />
      <Labels {...props} calloutPosition={calloutPosition} />
    </>
  );
}

function Shapes({
  projection,
  scene,
  selection,
  isEditing,
  width,
  height,
  calloutPosition,
}: WireDrawingProps & CalloutProps): ReactElement {
  const colors = useColors();
  const { ground } = scene;
  return (
    <Svg width={width} height={height}>
      {ground && <GroundGrid projection={projection} ground={ground} />}
      <ProjectedLines
        projection={projection}
        coordinates={scene.shadowCoordinates}
        stroke={colors.grid}
        strokeWidth={2.6}
      />
      {ground?.heightLine && <HeightLinePath projection={projection} line={ground.heightLine} />}
      <ProjectedLines
        projection={projection}
        coordinates={scene.supportCoordinates}
        stroke={colors.outline}
        strokeWidth={1}
        strokeDasharray="6 4"
      />
      <ProjectedLines
        testID="wires"
        projection={projection}
        coordinates={scene.wireCoordinates}
        stroke={colors.geometryAccent}
        strokeWidth={getWireWidth(scene, selection !== null)}
      />
      {selection && <SelectionHighlight projection={projection} selection={selection} />}
      {selection && !isEditing && (
        <CalloutLeader
          projection={projection}
          selection={selection}
          calloutPosition={calloutPosition}
        />
      )}
      <LoadMarkers projection={projection} points={scene.loadPoints} />
      <SourceMarkers projection={projection} points={scene.sourcePoints} />
    </Svg>
  );
}

function Labels({
  projection,
  model,
  scene,
  selection,
  isEditing,
  activeEnd,
  width,
  calloutPosition,
}: WireDrawingProps & CalloutProps): ReactElement {
  const lengthQuantity = useUnits().getLengthQuantity(model.environment.frequencyMHz);
  const selectedWireIndex = selection?.item.type === 'wire' ? selection.item.index : null;
  const heightLine = scene.ground?.heightLine;
  return (
    <>
      {!(isEditing && selectedWireIndex !== null) && (
        <WireNumbers
          projection={projection}
          geometry={model.geometry}
          center={scene.antennaCenter}
          omittedWireIndex={selectedWireIndex}
        />
      )}
      {heightLine && (
        <HeightLabel projection={projection} line={heightLine} calloutPosition={calloutPosition} />
      )}
      {selection &&
        isEditing &&
        ([1, 2] as const).map(end => (
          <EndBadge
            key={end}
            projection={projection}
            point={getEndpoint(selection.wire, end)}
            oppositePoint={getEndpoint(selection.wire, end === 1 ? 2 : 1)}
            clearsEnd={selectedWireIndex === null}
            end={end}
            isActive={end === activeEnd}
          />
        ))}
      {selection && !isEditing && (
        <FloatingLabel
          position={calloutPosition}
          drawingWidth={width}
          color="surface"
          backgroundColor="geometryAccent"
        >
          {getCalloutText(selection, lengthQuantity)}
        </FloatingLabel>
      )}
    </>
  );
}

/** Lines get thinner above this wire count, so that a dense grid does not become a solid shape. */
const MAX_FULL_WIDTH_WIRE_COUNT = 30;

function getWireWidth({ wireCoordinates }: WireScene, hasSelection: boolean): number {
  const densityFactor = Math.sqrt(MAX_FULL_WIDTH_WIRE_COUNT / (wireCoordinates.length / 6));
  return Math.max((hasSelection ? 2.2 : 3) * Math.min(densityFactor, 1), 1);
}

function getCalloutText({ item, wire }: SceneSelection, lengthQuantity: Quantity): string {
  if (item.type !== 'wire') return getItemName(item);
  return `${getItemName(item)} · ${formatQuantity(lengthQuantity, getWireLengthM(wire))}`;
}
