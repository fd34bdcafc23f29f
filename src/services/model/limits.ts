export const MAX_SEGMENT_COUNT = 2000;
export const MAX_WIRE_COUNT = 2000;
export const MIN_FREQUENCY_MHZ = 0.01;
export const MAX_FREQUENCY_MHZ = 3000;
export const MIN_SWEEP_POINT_COUNT = 2;
export const MAX_SWEEP_POINT_COUNT = 201;
export const MAX_NAME_LENGTH = 60;
