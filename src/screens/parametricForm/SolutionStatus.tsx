import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import { useIsEditing } from '../../components/fields/activeField';
import { StatusLine } from '../../components/layout/StatusLine';
import { getMatchQuality } from '../../services/rf/swr';
import type { TemplateFormStore } from '../../services/stores/TemplateFormStore';
import { formatSwr, QUANTITIES } from '../../services/units/quantities';
import { formatQuantity } from '../../services/units/quantity';

/** Whether the table still holds estimates, and otherwise the SWR that its sizes give. */
export const SolutionStatus = observer(function SolutionStatus({
  store,
}: {
  store: TemplateFormStore;
}) {
  const isEditing = useIsEditing();
  const { form, solution } = store;
  if (isEditing || !form.isValid) return null;
  if (solution === null)
    return <StatusLine icon={Hourglass} text="Estimated sizes, not yet checked" />;
  if (solution.impedance === null)
    return <StatusLine icon={Info} text="Final sizes · SWR not yet calculated" />;

  const { draft, changes, impedance } = solution;
  const isMatched = getMatchQuality(impedance.swr) === 'good';
  const referenceText = formatQuantity(QUANTITIES.impedance, draft.environment.refImpedanceOhm);
  const sizesText = changes.length > 0 ? 'Trimmed sizes' : 'Final sizes';
  return (
    <StatusLine
      icon={isMatched ? Check : TriangleAlert}
      iconColor={isMatched ? 'success' : 'warning'}
      text={`${sizesText} · SWR ${formatSwr(impedance.swr)} at ${referenceText}`}
    />
  );
});
