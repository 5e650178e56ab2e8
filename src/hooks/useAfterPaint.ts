import { startTransition, useEffect, useState } from 'react';

/**
 * Returns `value` one painted frame late. Unlike with `useDeferredValue`, the work that depends on
 * it cannot start before that frame, and so cannot delay it.
 */
export function useAfterPaint<Value>(value: Value, initialValue: Value): Value {
  const [paintedValue, setPaintedValue] = useState(initialValue);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setPaintedValue(value)));
    return () => cancelAnimationFrame(frame);
  }, [value]);
  return paintedValue;
}
