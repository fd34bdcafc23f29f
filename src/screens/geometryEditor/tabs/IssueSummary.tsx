import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { InlineAlert } from '../../../components/layout/InlineAlert';
import type { LocatedIssue } from '../../../services/model/issueLookup';
import { MAX_SEGMENT_COUNT } from '../../../services/model/limits';
import { formatCount } from '../../../services/units/formatCount';
import { getIssueText } from '../../common/modelIssueText';
import { useEditor, useGuardedAction } from '../editorContext';

/** One line above the table. Its button steps through the validation results. */
export const IssueSummary = observer(function IssueSummary() {
  const editor = useEditor();
  const runGuarded = useGuardedAction();
  const [tapCount, setTapCount] = useState(0);
  const { project, validation, issues: allIssues } = editor.modelStore;

  // The action bar states the segment limit, and an empty tab states what is missing.
  if (validation.segmentCount > MAX_SEGMENT_COUNT || project.geometry.wires.length === 0)
    return null;
  const issues = allIssues.filter(
    ({ issue }) => issue.code !== 'noSource' || editor.tab !== 'source',
  );
  if (issues.length === 0) return null;

  function showNextIssue(): void {
    editor.showIssue(issues[tapCount % issues.length]);
    setTapCount(tapCount + 1);
  }

  return (
    <InlineAlert
      tone={issues[0].isError ? 'danger' : 'warning'}
      message={summarizeIssues(issues)}
      action={{
        title: tapCount > 0 && issues.length > 1 ? 'Show next' : 'Show',
        onPress: () => runGuarded(showNextIssue),
      }}
    />
  );
});

function summarizeIssues(issues: LocatedIssue[]): string {
  if (issues.length === 1) return getIssueText(issues[0]).title;
  const errorCount = issues.filter(({ isError }) => isError).length;
  const warningCount = issues.length - errorCount;
  const parts = [
    errorCount > 0 && `${formatCount(errorCount, 'problem')} to fix`,
    warningCount > 0 && formatCount(warningCount, 'warning'),
  ];
  return parts.filter(Boolean).join(', ');
}
