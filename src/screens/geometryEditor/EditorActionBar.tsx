import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Touchable } from '../../components/controls/Touchable';
import { useIsEditing } from '../../components/fields/activeField';
import { ActionBar } from '../../components/layout/ActionBar';
import { StaleBanner } from '../../components/layout/StaleBanner';
import { Icon } from '../../components/theme/Icon';
import { HEIGHTS, RADII } from '../../components/theme/metrics';
import { createStylesHook } from '../../components/theme/theme';
import type { ItemType } from '../../services/model/geometryItem';
import { useStores } from '../../services/stores/storesContext';
import { getIssueText } from '../common/modelIssueText';
import { SaveFailureAlert } from '../common/SaveFailureAlert';
import { IssueAlert, NoticeAlert } from './editorAlerts';
import { useEditor, useEditorNavigation } from './editorContext';
import { useIsNarrow } from './useIsNarrow';

/** In a narrower window, stale results open from the menu only. */
const MIN_WIDTH_FOR_RESULTS_BESIDE_RECALCULATE = 340;

/** Hidden behind the keypad, where it would take the fields' room and hash the model on every key. */
export function EditorActionBar(): ReactElement | null {
  return useIsEditing() ? null : <Actions />;
}

const Actions = observer(function Actions() {
  const { openProjectStore, calculationStore } = useStores();
  const editor = useEditor();
  const navigation = useEditorNavigation();
  const { project, issues } = editor.modelStore;
  const isNarrow = useIsNarrow(MIN_WIDTH_FOR_RESULTS_BESIDE_RECALCULATE);
  const hasResultsButton =
    openProjectStore.result !== null && !(isNarrow && openProjectStore.isStale);
  const segmentLimitIssue = issues.find(({ issue }) => issue.code === 'tooManySegments');
  const isDisabled = segmentLimitIssue !== undefined || editor.inputGuard.hasInvalidInput;

  function handleCalculate(): void {
    editor.showPanel('tabs');
    const firstError = editor.modelStore.issues.find(({ isError }) => isError);
    if (firstError) {
      editor.showIssue(firstError);
      AccessibilityInfo.announceForAccessibility(getIssueText(firstError).title);
    } else {
      void calculationStore.runAnalysis();
      navigation.navigate('AnalysisResults');
    }
  }

  const alerts = (
    <>
      <NoticeAlert />
      <SaveFailureAlert />
      {segmentLimitIssue && <IssueAlert issue={segmentLimitIssue} />}
    </>
  );
  const secondaryButtons = (
    <>
      {editor.tab !== 'environment' && (
        <AddButton
          type={project.geometry.wires.length === 0 ? 'wire' : editor.tab}
          isCompact={hasResultsButton}
        />
      )}
      {hasResultsButton && (
        <Button
          title="Results"
          variant="secondary"
          onPress={() => navigation.navigate('AnalysisResults')}
        />
      )}
    </>
  );

  if (openProjectStore.isStale) {
    return (
      <StaleBanner
        alerts={alerts}
        description={openProjectStore.lastEditDescription}
        isDisabled={isDisabled}
        onRecalculate={handleCalculate}
      >
        {secondaryButtons}
      </StaleBanner>
    );
  }
  return (
    <ActionBar alerts={alerts} hasDivider>
      {secondaryButtons}
      <Button
        title="Calculate"
        icon={Play}
        flexGrow={1}
        isDisabled={isDisabled}
        onPress={handleCalculate}
      />
    </ActionBar>
  );
});

/** The compact form leaves room for a third button. */
function AddButton({ type, isCompact }: { type: ItemType; isCompact: boolean }): ReactElement {
  const styles = useStyles();
  const { addItem } = useEditor();
  const title = `Add ${type}`;
  if (!isCompact)
    return <Button title={title} icon={Plus} variant="secondary" onPress={() => addItem(type)} />;
  return (
    <Touchable aria-label={title} onPress={() => addItem(type)} style={styles.compactButton}>
      <Icon icon={Plus} size={22} />
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  compactButton: {
    width: HEIGHTS.field,
    height: HEIGHTS.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
    backgroundColor: colors.controlBackground,
  },
}));
