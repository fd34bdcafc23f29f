/** One end of a wire. */
export interface WireEnd {
  wireIndex: number;
  end: 1 | 2;
}

/** The table row, or the environment, that an issue belongs to. */
export type IssueTarget =
  { type: 'wire' | 'source' | 'load'; index: number } | { type: 'environment' };

/** A fault that prevents calculation. */
export type ModelError =
  | { code: 'noWires' }
  | { code: 'noSource' }
  /** Every source has voltage 0. */
  | { code: 'noExcitation' }
  | { code: 'tooManySegments'; segmentCount: number }
  | { code: 'frequencyOutOfRange'; frequencyMHz: number }
  /** The field is not finite, or is outside its physical range. */
  | { code: 'invalidValue'; target: IssueTarget; field: string }
  | { code: 'zeroLengthWire' | 'wireBelowGround' | 'wireOnGround'; wireIndex: number }
  /** `target` is the source or load; `wireIndex` is the wire that it names. */
  | { code: 'missingWire' | 'onFreeEnd' | 'onInsulator'; target: IssueTarget; wireIndex: number };

/** A condition that reduces accuracy or suggests a mistake. */
export type ModelWarning =
  | { code: 'shortSegment' | 'longSegment'; wireIndex: number }
  | { code: 'overlappingWires'; wireIndex: number; otherWireIndex: number }
  | ({ code: 'nearlyJoinedEnds'; otherEnd: WireEnd; gapM: number } & WireEnd)
  | ({ code: 'endOnWireInterior'; otherWireIndex: number; otherPositionPct: number } & WireEnd);

export interface ModelValidation {
  /** The size of the mesh that would be solved, in all and for each wire. */
  segmentCount: number;
  wireSegmentCounts: number[];
  errors: ModelError[];
  warnings: ModelWarning[];
}
