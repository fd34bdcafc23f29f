import { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getItemName, type GeometryItem } from '../../services/model/geometryItem';
import { VIEW_ANGLES, type ViewName } from '../../services/model/projection';
import type { Geometry, Model } from '../../services/model/types';
import { formatCount } from '../../services/units/formatCount';
import { ChipGroup } from '../controls/ChipGroup';
import type { Option } from '../controls/option';
import { SizedView } from '../layout/SizedView';
import type { Size } from '../layout/useLayoutSize';
import { SCREEN_GUTTER } from '../theme/metrics';
import { AxisIndicator } from './AxisIndicator';
import { CameraArea } from './CameraArea';
import { useCamera, useProjection, type Camera } from './useCamera';
import { findTappedItem } from './wireView/hitTest';
import { resolveSelection } from './wireView/selectionShapes';
import { WireDrawing } from './wireView/WireDrawing';
import { createWireScene } from './wireView/wireScene';

const VIEW_OPTIONS: Option<ViewName>[] = [
  { value: 'oblique', label: '3D' },
  { value: 'top', label: 'Top' },
  { value: 'front', label: 'Front' },
  { value: 'side', label: 'Side' },
];

const MARGIN_X = 36;
const MARGIN_Y = 22;
/** The end numbers of a source's or load's wire are beyond its ends. */
const MARGIN_Y_AROUND_END_NUMBERS = 34;
const MARGIN_ABOVE_CHIPS = 70;

interface WireViewProps {
  model: Model;
  /** Shows the 3D, Top, Front and Side chips. */
  hasViewChips?: boolean;
  showsGround?: boolean;
  selectedItem?: GeometryItem | null;
  /** Numbers the ends of the selected item's wire, in place of its callout. */
  isEditing?: boolean;
  /** The end whose number is filled. */
  activeEnd?: 1 | 2 | null;
  /** Receives null for a tap that is near nothing. */
  onSelect?: (item: GeometryItem | null) => void;
}

/** The interactive drawing of a model. It fills its parent. */
export const WireView = memo(function WireView(props: WireViewProps) {
  const camera = useCamera();
  const [viewName, setViewName] = useState<ViewName>('oblique');

  function selectView(name: ViewName): void {
    setViewName(name);
    camera.fitView(VIEW_ANGLES[name]);
  }

  return (
    <SizedView style={styles.view}>
      {size => (
        <>
          <WireCanvas
            {...props}
            {...size}
            camera={camera}
            onRotateEnd={() => setViewName('oblique')}
          />
          {props.hasViewChips && (
            <View style={styles.chips}>
              <ChipGroup
                label="View"
                options={VIEW_OPTIONS}
                value={viewName}
                onChange={selectView}
              />
            </View>
          )}
        </>
      )}
    </SizedView>
  );
});

interface WireCanvasProps extends WireViewProps, Size {
  camera: Camera;
  onRotateEnd: () => void;
}

function WireCanvas({
  model,
  hasViewChips = false,
  showsGround = true,
  selectedItem = null,
  isEditing = false,
  activeEnd = null,
  onSelect,
  camera,
  onRotateEnd,
  ...size
}: WireCanvasProps): ReactElement {
  const { geometry, environment } = model;
  const scene = useMemo(
    () => createWireScene({ geometry, environment }, showsGround),
    [geometry, environment, showsGround],
  );
  const marginY =
    isEditing && selectedItem?.type !== 'wire' ? MARGIN_Y_AROUND_END_NUMBERS : MARGIN_Y;
  const projection = useProjection(camera, scene.subject, {
    ...size,
    marginX: MARGIN_X,
    marginTop: marginY,
    marginBottom: hasViewChips ? MARGIN_ABOVE_CHIPS : marginY,
  });

  return (
    <CameraArea
      {...size}
      camera={camera}
      label={describeDrawing(geometry, selectedItem)}
      onTap={point => onSelect?.(findTappedItem(geometry, projection.get(), point))}
      onRotateEnd={onRotateEnd}
    >
      <WireDrawing
        {...size}
        projection={projection}
        model={model}
        scene={scene}
        selection={selectedItem && resolveSelection(geometry, selectedItem, scene.antennaCenter)}
        isEditing={isEditing}
        activeEnd={activeEnd}
      />
      <AxisIndicator camera={camera} />
    </CameraArea>
  );
}

function describeDrawing(
  { wires, sources, loads }: Geometry,
  selectedItem: GeometryItem | null,
): string {
  const counts = [
    formatCount(wires.length, 'wire'),
    formatCount(sources.length, 'source'),
    formatCount(loads.length, 'load'),
  ];
  const selectionText = selectedItem ? ` ${getItemName(selectedItem)} is selected.` : '';
  return `Antenna drawing: ${counts.join(', ')}.${selectionText}`;
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  // The right inset clears the AxisIndicator.
  chips: { position: 'absolute', left: SCREEN_GUTTER, right: 76, bottom: 8 },
});
