import Check from 'lucide-react-native/icons/check';
import { observer } from 'mobx-react-lite';
import { InlineAlert } from '../../components/layout/InlineAlert';
import { StatusLine } from '../../components/layout/StatusLine';
import type { OptimizeStore } from '../../services/stores/OptimizeStore';
import { formatCount } from '../../services/units/formatCount';
import { formatSwr, QUANTITIES } from '../../services/units/quantities';

const MILLISECONDS_PER_MINUTE = 60_000;

function describePlan({ selectedIds, bandEdgesMHz, estimatedDurationMs }: OptimizeStore): string {
  if (selectedIds.length === 0) return 'Tick at least one dimension.';
  const [start, stop] = bandEdgesMHz.map(QUANTITIES.frequency.formatValue);
  const minuteCount = Math.round(estimatedDurationMs / MILLISECONDS_PER_MINUTE);
  const durationText =
    minuteCount === 0
      ? ''
      : ` It may take ${formatCount(minuteCount, 'minute')}; fewer dimensions are quicker.`;
  return `Judged from ${start.number} to ${stop.number} MHz.${durationText}`;
}

function describeStatus(store: OptimizeStore): string {
  const { status } = store.job.state;
  const { designCount, best } = store.optimization;
  const designsText = formatCount(designCount, 'design');
  if (status === 'idle') return describePlan(store);
  if (status === 'running') return `Searching. ${designsText} tried.`;
  const ending = status === 'completed' ? 'Finished.' : 'Stopped.';
  return best === null
    ? `${ending} ${designsText} tried, and none beats the start.`
    : `${ending} Best of ${designCount}; band SWR up to ${formatSwr(best.bandSwr)}.`;
}

export const OptimizationStatus = observer(function OptimizationStatus({
  store,
}: {
  store: OptimizeStore;
}) {
  const { status } = store.job.state;
  if (status === 'failed') {
    return <InlineAlert tone="danger" title="Could not optimise" message="Nothing was changed." />;
  }
  return (
    <StatusLine
      text={describeStatus(store)}
      icon={status === 'completed' ? Check : undefined}
      iconColor="success"
      isLive={status !== 'running'}
    />
  );
});
