import { range } from 'd3-array';
import { createEndpoints, getPointOnWire } from '../../src/services/model/wireGeometry';
import { computeSwr } from '../../src/services/rf/swr';
import { MIN_GAIN_DBI, SPHERE_STEP_DEG } from '../../src/services/solver/resultTypes';

const IMPEDANCE = { zR: 72, zX: 0, swr: 1.44 };
const GAIN_DBI = 2.15;
const AUTOMATIC_SEGMENT_COUNT = 10;
/** The reactance at twice the design frequency. */
const REACTANCE_SLOPE_OHM = 1500;

/** The figure of eight of a dipole along Y. */
function computeGainDbi(azimuthDeg, elevationDeg) {
  const [azimuthRad, elevationRad] = [azimuthDeg, elevationDeg].map(deg => (deg * Math.PI) / 180);
  const axialCosine = Math.cos(elevationRad) * Math.sin(azimuthRad);
  return Math.max(GAIN_DBI + 10 * Math.log10(1 - axialCosine ** 2), MIN_GAIN_DBI);
}

function createComponents(gainsDbi) {
  const circularGainsDbi = gainsDbi.map(gainDbi => Math.max(gainDbi - 3, MIN_GAIN_DBI));
  return {
    horizontal: gainsDbi,
    vertical: gainsDbi.map(() => MIN_GAIN_DBI),
    rightHand: circularGainsDbi,
    leftHand: circularGainsDbi,
  };
}

function createCurrents(wire, wireIndex) {
  const segmentCount = wire.segments > 0 ? wire.segments : AUTOMATIC_SEGMENT_COUNT;
  const getPoint = index => getPointOnWire(wire, (100 * index) / segmentCount);
  return range(segmentCount).map(index => ({
    ...createEndpoints(getPoint(index), getPoint(index + 1)),
    wireIndex,
    mag: Math.sin((Math.PI * (index + 0.5)) / segmentCount) / IMPEDANCE.zR,
    phase: 0,
  }));
}

/** A dipole of 72 Ω, SWR 1.44 and 2.15 dBi, whatever the model. */
export function createFakeAnalysis({ geometry, environment }) {
  const isFreeSpace = environment.groundType === 'free';
  const currents = geometry.wires.flatMap(createCurrents);
  const patternAz = range(360).map(azimuthDeg => computeGainDbi(azimuthDeg, 0));
  const patternEl = range(isFreeSpace ? 360 : 181).map(angleDeg => computeGainDbi(0, angleDeg));
  const sphere = range(90, isFreeSpace ? -91 : -1, -SPHERE_STEP_DEG).flatMap(elevationDeg =>
    range(0, 360, SPHERE_STEP_DEG).map(azimuthDeg => computeGainDbi(azimuthDeg, elevationDeg)),
  );
  return {
    ...IMPEDANCE,
    frequencyMHz: environment.frequencyMHz,
    refImpedanceOhm: environment.refImpedanceOhm,
    segmentCount: currents.length,
    sourceImpedances: geometry.sources.map(() => IMPEDANCE),
    currents,
    usesPerfectGroundCurrents: false,
    gainDbi: GAIN_DBI,
    azimuthMaxDeg: 0,
    elevMaxDeg: 0,
    fbDb: 0,
    frontRearDb: 0,
    azimuthBeamwidthDeg: 90,
    elevationBeamwidthDeg: null,
    azimuthCutElevationDeg: 0,
    patternAz,
    patternEl,
    efficiencyPct: 98,
    powerSplit: { wireLossPct: 2, loadLossPct: 0, groundLossPct: 0 },
    azimuthComponents: createComponents(patternAz),
    elevationComponents: createComponents(patternEl),
    sphere: { total: sphere, ...createComponents(sphere) },
  };
}

/** The same dipole, resonant at the model's frequency. */
export function createFakeSweep({ environment }, frequenciesMHz) {
  return frequenciesMHz.map(frequencyMHz => {
    const zX = REACTANCE_SLOPE_OHM * (frequencyMHz / environment.frequencyMHz - 1);
    const impedance = { zR: IMPEDANCE.zR, zX };
    const swr = computeSwr(impedance, environment.refImpedanceOhm);
    return { frequencyMHz, ...impedance, swr, gainDbi: GAIN_DBI, fbDb: 0 };
  });
}
