import type { FileTimer } from './sqlJsDriver';

/** A phone never copies the whole database, so the benchmark reports these spans separately. */
export const STAND_IN_MEASURE = 'database stand-in';

const PAINT_DELAY_MS = 20;

export const measureStandIn: FileTimer = async task => {
  const start = performance.now();
  // op-sqlite writes on another thread. Yielding lets the screen paint before this one is blocked.
  await new Promise(resolve => setTimeout(resolve, PAINT_DELAY_MS));
  const result = await task();
  performance.measure(STAND_IN_MEASURE, { start });
  return result;
};
