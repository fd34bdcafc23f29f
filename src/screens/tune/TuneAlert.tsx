import { observer } from 'mobx-react-lite';
import { InlineAlert } from '../../components/layout/InlineAlert';
import type { TuneStore } from '../../services/stores/TuneStore';
import { getIssueText, getModelErrorText } from '../common/modelIssueText';

/** Why the current position has no figures, or why they may be inaccurate. */
export const TuneAlert = observer(function TuneAlert({ store }: { store: TuneStore }) {
  const { modelError, newWarning } = store;
  if (modelError !== null) return <InlineAlert tone="danger" {...getModelErrorText(modelError)} />;
  if (store.status === 'failed') {
    return (
      <InlineAlert
        tone="danger"
        title="Could not calculate"
        action={{ title: 'Try again', onPress: store.requestSolves }}
      />
    );
  }
  return (
    newWarning && (
      <InlineAlert
        tone="warning"
        title={getIssueText({ item: null, issue: newWarning, isError: false }).title}
      />
    )
  );
});
