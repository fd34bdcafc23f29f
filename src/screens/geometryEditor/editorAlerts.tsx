import { observer } from 'mobx-react-lite';
import { InlineAlert } from '../../components/layout/InlineAlert';
import type { LocatedIssue } from '../../services/model/issueLookup';
import { getIssueText } from '../common/modelIssueText';
import { useEditor, useGuardedAction } from './editorContext';
import { findIssueFix } from './issueFixes';

/** One validation result, with its fix where it has one. */
export const IssueAlert = observer(function IssueAlert({ issue }: { issue: LocatedIssue }) {
  const editor = useEditor();
  const runGuarded = useGuardedAction();
  const fix = findIssueFix(issue, editor.modelStore.project);
  return (
    <InlineAlert
      tone={issue.isError ? 'danger' : 'warning'}
      {...getIssueText(issue)}
      action={
        fix
          ? { title: fix.title, onPress: () => runGuarded(() => fix.applyFix(editor)) }
          : undefined
      }
    />
  );
});

/** What the latest command did, or the notice with which the editor was opened. */
export const NoticeAlert = observer(function NoticeAlert() {
  const { notice, undoEdit, showNotice } = useEditor();
  const runGuarded = useGuardedAction();
  if (notice === null) return null;
  const action = notice.hasUndo
    ? { title: 'Undo', onPress: () => runGuarded(undoEdit) }
    : { title: 'OK', onPress: () => showNotice(null) };
  return <InlineAlert message={notice.text} action={action} />;
});
