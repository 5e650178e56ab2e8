import type { FileTimer } from './sqlJsDriver';

/** A phone never copies the whole database, so the benchmark reports these spans separately. */
export const STAND_IN_MEASURE = 'database stand-in';

export const measureStandIn: FileTimer = async task => {
  const start = performance.now();
  const result = await task();
  performance.measure(STAND_IN_MEASURE, { start });
  return result;
};
