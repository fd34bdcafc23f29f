import type { ReactElement } from 'react';
import { InlineAlert } from '../../../components/layout/InlineAlert';
import { hasApproximateResults } from '../../../services/templates/templateModel';
import { ResonateAlert } from '../../common/ResonateAlert';
import type { ResultProps } from '../resultTabProps';

/** What the user needs to know before reading the figures. */
export function SummaryAlerts({ project, result }: ResultProps): ReactElement {
  const absorbingIndex = result.sourceImpedances.findIndex(({ zR }) => zR < 0);
  return (
    <>
      {result.zR > 0 && <ResonateAlert />}
      {absorbingIndex >= 0 && result.sourceImpedances.length > 1 && (
        <InlineAlert
          title={`Source ${absorbingIndex + 1} absorbs power`}
          message="It receives more from the other sources than it supplies, so its resistance is negative and its SWR reads ∞."
        />
      )}
      {hasApproximateResults(project) && (
        <InlineAlert
          tone="warning"
          title="Approximate results"
          message="Sheet metal is modelled as a grid of wires, so expect to adjust the real antenna."
        />
      )}
      {result.usesPerfectGroundCurrents && (
        <InlineAlert message="The impedance and currents assume perfect ground, as in MMANA. The pattern uses your soil." />
      )}
    </>
  );
}
