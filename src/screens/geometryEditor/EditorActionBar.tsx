import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Button } from '../../components/controls/Button';
import { useIsEditing } from '../../components/fields/activeField';
import { ActionBar } from '../../components/layout/ActionBar';
import { StaleBanner } from '../../components/layout/StaleBanner';
import type { ItemType } from '../../services/model/geometryItem';
import { useStores } from '../../services/stores/storesContext';
import { getIssueText } from '../common/modelIssueText';
import { SaveFailureAlert } from '../common/SaveFailureAlert';
import { IssueAlert, NoticeAlert } from './editorAlerts';
import { useEditor, useEditorNavigation } from './editorContext';
import { ResultsLink } from './ResultsLink';

/** Hidden behind the keypad, where it would take the fields' room and hash the model on every key. */
export function EditorActionBar(): ReactElement | null {
  return useIsEditing() ? null : <Actions />;
}

const Actions = observer(function Actions() {
  const { openProjectStore, calculationStore } = useStores();
  const editor = useEditor();
  const navigation = useEditorNavigation();
  const { project, issues } = editor.modelStore;
  const { result, isStale, lastEditDescription } = openProjectStore;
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
  const addButton = editor.tab !== 'environment' && (
    <AddButton type={project.geometry.wires.length === 0 ? 'wire' : editor.tab} />
  );

  if (isStale) {
    return (
      <StaleBanner
        alerts={alerts}
        description={lastEditDescription}
        isDisabled={isDisabled}
        onRecalculate={handleCalculate}
      >
        {addButton || undefined}
      </StaleBanner>
    );
  }
  return (
    <ActionBar alerts={alerts} hasDivider>
      {result && <ResultsLink result={result} />}
      {addButton}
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

function AddButton({ type }: { type: ItemType }): ReactElement {
  const { addItem } = useEditor();
  return (
    <Button title={`Add ${type}`} icon={Plus} variant="secondary" onPress={() => addItem(type)} />
  );
}
