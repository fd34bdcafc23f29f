import { type Connectivity, type EndGroup, isGrounded } from '../../model/connectivity';
import type { WireSection } from '../../model/taperSections';
import type { Environment, Load, Model, WirePosition } from '../../model/types';

/** Two positions closer than this fraction of their wire's length are the same position. */
export const POSITION_TOLERANCE = 1e-7;

export function getEnabledLoads({ geometry, environment }: Model): Load[] {
  return environment.loadsEnabled ? geometry.loads : [];
}

export function isFreeEnd({ point, ends }: EndGroup, environment: Environment): boolean {
  return ends.length === 1 && !isGrounded(point, environment);
}

/** The group of the wire end at this position; undefined for a position in the interior. */
export function findEndGroup(
  { groupsByWire }: Connectivity,
  { wireIndex, positionPct }: WirePosition,
): EndGroup | undefined {
  if (positionPct / 100 <= POSITION_TOLERANCE) return groupsByWire[wireIndex]?.[0];
  if (positionPct / 100 >= 1 - POSITION_TOLERANCE) return groupsByWire[wireIndex]?.[1];
  return undefined;
}

/** Whether distanceM from end 1 is in the section, or within marginM of it. */
export function isInSection(section: WireSection, distanceM: number, marginM: number): boolean {
  return distanceM >= section.startM - marginM && distanceM <= section.endM + marginM;
}
