import { Fragment, type ReactElement } from 'react';
import {
  LNetworkSchematic,
  MatchingSchematic,
  QuarterWaveSchematic,
  type Terminations,
} from '../../components/diagrams/MatchingSchematic';
import { Divider } from '../../components/layout/Divider';
import {
  designLNetworks,
  designQuarterWaveLine,
  isAlreadyMatched,
} from '../../services/rf/matching';

export function MatchingResult(terminations: Terminations): ReactElement {
  const { load, sourceOhm } = terminations;
  if (isAlreadyMatched(load, sourceOhm)) {
    return (
      <MatchingSchematic
        {...terminations}
        title="Already matched"
        note="Connect the load directly. It needs no network."
        parts={[]}
      />
    );
  }
  return (
    <>
      {designLNetworks(load, sourceOhm).map((network, index) => (
        <Fragment key={index}>
          <LNetworkSchematic {...terminations} network={network} />
          <Divider />
        </Fragment>
      ))}
      <QuarterWaveSchematic {...terminations} line={designQuarterWaveLine(load, sourceOhm)} />
    </>
  );
}
