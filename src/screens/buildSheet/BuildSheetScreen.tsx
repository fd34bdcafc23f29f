import Share from 'lucide-react-native/icons/share';
import { observer } from 'mobx-react-lite';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { DimensionDrawing } from '../../components/geometry/DimensionDrawing';
import { ActionBar } from '../../components/layout/ActionBar';
import { ContentPanel } from '../../components/layout/ContentPanel';
import { EmptyState } from '../../components/layout/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Viewport } from '../../components/layout/Viewport';
import { UnitsContext, useUnits } from '../../components/theme/units';
import { computeBoundingBox } from '../../services/drawing/boxes';
import type { Drawing } from '../../services/drawing/drawing';
import { createBuildSheet, preventsBuildSheet } from '../../services/fabrication/buildSheet';
import { describeBuildSheet } from '../../services/fabrication/buildSheetText';
import { exportBuildSheet } from '../../services/fabrication/printablePage';
import type { Project } from '../../services/model/types';
import { useStores } from '../../services/stores/storesContext';
import { createUnits, QUANTITIES } from '../../services/units/quantities';
import { formatQuantity } from '../../services/units/quantity';
import { getModelErrorText } from '../common/modelIssueText';
import { SaveFailureAlert } from '../common/SaveFailureAlert';
import { useParametricModel } from '../common/useParametricModel';
import { ShareFileSheet } from '../export/ShareFileSheet';
import type { ScreenProps } from '../routes';
import { BuildDetails } from './BuildDetails';
import { CutList } from './CutList';
import { MismatchStatus } from './MismatchStatus';

export const BuildSheetScreen = observer(function BuildSheetScreen({
  navigation,
}: ScreenProps<'BuildSheet'>) {
  const { project, validation } = useStores().openProjectStore;
  if (project === null) return null;
  const error = validation?.errors.find(preventsBuildSheet);
  const frequencyText = formatQuantity(QUANTITIES.frequency, project.environment.frequencyMHz);
  return (
    <Screen>
      <ScreenHeader
        title="Build sheet"
        subtitle={`${project.name} · ${frequencyText}`}
        onBack={navigation.goBack}
      />
      {error ? (
        <EmptyState {...getModelErrorText(error)}>
          <Button title="Go back" onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <BuildSheetContent project={project} />
      )}
    </Screen>
  );
});

/** An upright antenna needs more height than a wide one to be drawn at a useful size. */
function getViewportHeight({ wires }: Drawing): number {
  const { left, top, right, bottom } = computeBoundingBox(wires.flat());
  return bottom - top > (right - left) / 2 ? 244 : 176;
}

function BuildSheetContent({ project }: { project: Project }): ReactElement {
  const { openProjectStore } = useStores();
  const { gainUnit, wireDiameter, lengthUnit: preferredLengthUnit } = useUnits();
  const [lengthUnit, setLengthUnit] = useState(preferredLengthUnit);
  const [isSharing, setIsSharing] = useState(false);
  const model = useParametricModel(project);
  // The wire keeps the size by which the user knows it: 2 mm does not become 0.0787 in.
  const units = useMemo(
    () => ({ ...createUnits({ lengthUnit, gainUnit }), wireDiameter }),
    [lengthUnit, gainUnit, wireDiameter],
  );
  const sheet = useMemo(() => createBuildSheet(model), [model]);
  const text = useMemo(() => describeBuildSheet(sheet, units), [sheet, units]);
  return (
    <>
      <Viewport height={getViewportHeight(sheet.drawing)}>
        <View style={styles.drawing}>
          <UnitsContext value={units}>
            <DimensionDrawing
              drawing={sheet.drawing}
              frequencyMHz={model.environment.frequencyMHz}
              labelMode="values"
            />
          </UnitsContext>
        </View>
      </Viewport>
      <ContentPanel>
        <CutList
          items={text.cutItems}
          completedIds={project.completedCutIds}
          onChangeCompletedIds={completedCutIds =>
            openProjectStore.updateProject({ completedCutIds })
          }
          lengthUnit={lengthUnit}
          onChangeLengthUnit={setLengthUnit}
          footer={<BuildDetails text={text} feedAdvice={sheet.feedAdvice} />}
        />
      </ContentPanel>
      <ActionBar
        hasDivider
        alerts={
          <>
            <MismatchStatus />
            <SaveFailureAlert />
          </>
        }
      >
        <Button
          title="Share build sheet"
          icon={Share}
          flexGrow={1}
          onPress={() => setIsSharing(true)}
        />
      </ActionBar>
      {isSharing && (
        <ShareFileSheet
          title="Share build sheet"
          file={exportBuildSheet(project, sheet, units)}
          notes={['Open it in any browser to print it. It needs no internet connection.']}
          onClose={() => setIsSharing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  drawing: { flex: 1, paddingHorizontal: 10, paddingBottom: 10 },
});
