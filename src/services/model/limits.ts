export const MAX_SEGMENT_COUNT = 2000;
export const MAX_WIRE_COUNT = 2000;
export const MIN_FREQUENCY_MHZ = 0.01;
export const MAX_FREQUENCY_MHZ = 3000;
export const MIN_SWEEP_POINT_COUNT = 2;
export const MAX_SWEEP_POINT_COUNT = 201;
export const MAX_NAME_LENGTH = 60;
/** Over 20 times the largest MMANA mesh of 1,090 public files. */
export const MAX_MMANA_RUN_COUNT = 100_000;
