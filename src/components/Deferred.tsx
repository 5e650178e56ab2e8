import type { ReactNode } from 'react';
import { useAfterPaint } from '../hooks/useAfterPaint';

/** Mounts `children` after the first frame of their screen, which then opens without waiting. */
export function Deferred({ children }: { children: ReactNode }) {
  return useAfterPaint(true, false) ? children : null;
}
