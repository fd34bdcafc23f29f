import { Fragment, type ReactElement } from 'react';
import {
  LNetworkSchematic,
  MatchingSchematic,
  QuarterWaveSchematic,
  type Terminations,
} from '../../components/diagrams/MatchingSchematic';
import { Divider } from '../../components/layout/Divider';
import { InlineAlert } from '../../components/layout/InlineAlert';
import {
  designLNetworks,
  designQuarterWaveLine,
  isAlreadyMatched,
} from '../../services/rf/matching';

/** A coil dissipates about Q ÷ its own Q of the power: over 10% from here, even for a good one. */
const HIGH_QUALITY_FACTOR = 30;

export function MatchingResult(terminations: Terminations): ReactElement {
  const { load, sourceOhm } = terminations;
  if (isAlreadyMatched(load, sourceOhm)) {
    return (
      <>
        <MatchingSchematic {...terminations} title="Already matched" detail="SWR 1.00" parts={[]} />
        <InlineAlert
          tone="success"
          title="No network needed"
          message="The load is already matched to the source, so connect it directly. No power is reflected."
        />
      </>
    );
  }
  const networks = designLNetworks(load, sourceOhm);
  return (
    <>
      {networks.some(network => network.qualityFactor > HIGH_QUALITY_FACTOR) && (
        <InlineAlert
          tone="warning"
          message="A very narrow match. Loss in real parts will change these values, so make them adjustable."
        />
      )}
      {networks.map((network, index) => (
        <Fragment key={index}>
          <LNetworkSchematic {...terminations} network={network} />
          <Divider />
        </Fragment>
      ))}
      <QuarterWaveSchematic {...terminations} line={designQuarterWaveLine(load, sourceOhm)} />
    </>
  );
}
