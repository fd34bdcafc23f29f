import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import { StatusLine } from '../../components/layout/StatusLine';
import { getMatchQuality } from '../../services/rf/swr';
import { useStores } from '../../services/stores/storesContext';
import { formatSwr } from '../../services/units/quantities';

/** Warns before cutting an antenna whose result is stale, or has an SWR above 2. */
export const MismatchStatus = observer(function MismatchStatus() {
  const { result, isStale } = useStores().openProjectStore;
  if (result === null || (!isStale && getMatchQuality(result.swr) === 'good')) return null;
  const text = isStale
    ? 'It has changed. Recalculate before you cut.'
    : `The SWR is ${formatSwr(result.swr)}. Check the results before you cut.`;
  return <StatusLine icon={TriangleAlert} iconColor="warning" text={text} />;
});
