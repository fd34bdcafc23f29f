import type { Vector3 } from '../vector';

const STEPS_PER_METER = 1e9;

/** Rounds to 1 nm, which removes the error of sin and cos, so that 90° gives exactly 0. */
export function roundLength(lengthM: number): number {
  // Adding 0 turns −0 into 0.
  return Math.round(lengthM * STEPS_PER_METER) / STEPS_PER_METER + 0;
}

/** `origin` + `offset`, rounded. A coordinate whose offset rounds to 0 is kept exactly. */
export function offsetPoint(origin: Vector3, offset: Vector3): Vector3 {
  const addCoordinate = (value: number, delta: number): number =>
    roundLength(delta) === 0 ? value : roundLength(value + delta);
  return {
    x: addCoordinate(origin.x, offset.x),
    y: addCoordinate(origin.y, offset.y),
    z: addCoordinate(origin.z, offset.z),
  };
}
