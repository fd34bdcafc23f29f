import { cross, median, pairs, sort } from 'd3-array';
import { computeConnectivity, type Connectivity, type EndGroup } from '../model/connectivity';
import type { WireEnd } from '../model/modelIssue';
import type { Wire } from '../model/types';
import { computeDotProduct, scaleVector, subtractVectors, type Vector3 } from '../model/vector';
import { getEnd1, getEnd2, getWireLengthM } from '../model/wireGeometry';
import { nameWires, type NamedGroup } from '../optimization/derived/elementNames';
import type { ElementShape, NamedElement } from '../templates/elements';
import { findGridWires } from './gridWires';

/** One continuous run of wire. */
export interface Conductor {
  name: string;
  shape: ElementShape;
  /** The end at which the run enters each of its wires, in order. A sheet has no order. */
  entries: WireEnd[];
}

/** Where three or more wires meet, a run continues only through a bend of less than 35°. */
const MIN_CONTINUATION_COSINE = 0.82;

/** The unit vector that points from wireEnd into its wire. */
export function getInwardDirection(wires: Wire[], { wireIndex, end }: WireEnd): Vector3 {
  const wire = wires[wireIndex];
  const sign = end === 1 ? 1 : -1;
  return scaleVector(subtractVectors(getEnd2(wire), getEnd1(wire)), sign / getWireLengthM(wire));
}

export function getOppositeEnd({ wireIndex, end }: WireEnd): WireEnd {
  return { wireIndex, end: end === 1 ? 2 : 1 };
}

function getEndIndex({ wireIndex, end }: WireEnd): number {
  return 2 * wireIndex + end - 1;
}

/** The pairs of ends through which a run may continue, straightest first. */
function listContinuations(wires: Wire[], { ends }: EndGroup): WireEnd[][] {
  if (ends.length === 2) return [ends];
  const getStraightness = ([first, second]: WireEnd[]): number =>
    -computeDotProduct(getInwardDirection(wires, first), getInwardDirection(wires, second));
  const endPairs = cross(ends, ends).filter(
    pair => getStraightness(pair) > MIN_CONTINUATION_COSINE,
  );
  return sort(endPairs, pair => -getStraightness(pair));
}

/** Maps the index of a wire end to the end through which its run continues. */
function pairWireEnds(wires: Wire[], connectivity: Connectivity): Map<number, WireEnd> {
  const nextEnds = new Map<number, WireEnd>();
  for (const [first, second] of connectivity.groups.flatMap(group =>
    listContinuations(wires, group),
  )) {
    if (nextEnds.has(getEndIndex(first)) || nextEnds.has(getEndIndex(second))) continue;
    nextEnds.set(getEndIndex(first), second).set(getEndIndex(second), first);
  }
  return nextEnds;
}

function traceRuns(wireIndices: number[], nextEnds: Map<number, WireEnd>): WireEnd[][] {
  const remainingIndices = new Set(wireIndices);
  function followRun(exit: WireEnd): WireEnd[] {
    const entries: WireEnd[] = [];
    let entry = nextEnds.get(getEndIndex(exit));
    while (entry !== undefined && remainingIndices.delete(entry.wireIndex)) {
      entries.push(entry);
      entry = nextEnds.get(getEndIndex(getOppositeEnd(entry)));
    }
    return entries;
  }

  const runs: WireEnd[][] = [];
  for (const wireIndex of wireIndices) {
    if (!remainingIndices.delete(wireIndex)) continue;
    const laterEntries = followRun({ wireIndex, end: 2 });
    const earlierEntries = followRun({ wireIndex, end: 1 }).reverse().map(getOppositeEnd);
    runs.push([...earlierEntries, { wireIndex, end: 1 }, ...laterEntries]);
  }
  return runs;
}

/**
 * The length of a smooth curve ÷ that of the polygon of equal area that models it:
 * √((θ/2) / tan(θ/2)), where θ is the angle through which the polygon turns at a corner.
 */
export function computeCurveLengthFactor(wires: Wire[], { entries }: Conductor): number {
  const directions = entries.map(entry => getInwardDirection(wires, entry));
  const halfAngleRad = Math.acos(median(pairs(directions, computeDotProduct)) ?? 1) / 2;
  return halfAngleRad > 0 ? Math.sqrt(halfAngleRad / Math.tan(halfAngleRad)) : 1;
}

/** A template lists each element's wires in order, and all in one direction. */
export function convertToConductor({ name, shape, wireIndices }: NamedElement): Conductor {
  return { name, shape, entries: wireIndices.map(wireIndex => ({ wireIndex, end: 1 })) };
}

/** Joins the wires of a model without a template into the runs that a builder would cut. */
export function traceConductors(wires: Wire[], groups: NamedGroup[]): Conductor[] {
  const connectivity = computeConnectivity(wires);
  const nextEnds = pairWireEnds(wires, connectivity);
  return groups.flatMap(({ name, elements }) =>
    elements.flatMap(({ wireIndices }) => {
      const gridIndices = findGridWires(wireIndices, connectivity);
      const runs = traceRuns(
        wireIndices.filter(index => !gridIndices.has(index)),
        nextEnds,
      );
      const conductors = runs.map((entries): Conductor => ({
        name: runs.length === 1 ? name : nameWires(entries.map(entry => entry.wireIndex)),
        shape: 'wire',
        entries,
      }));
      if (gridIndices.size === 0) return conductors;
      return [
        ...conductors,
        convertToConductor({ name: 'Wire grid', shape: 'sheet', wireIndices: [...gridIndices] }),
      ];
    }),
  );
}
