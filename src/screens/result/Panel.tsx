import { Activity, type ReactNode } from 'react';
import { useAfterPaint } from '../../hooks/useAfterPaint';

/** A hidden panel renders in the background, so that selecting its segment only reveals it. */
export function Panel({ isVisible, children }: { isVisible: boolean; children: ReactNode }) {
  const hasPainted = useAfterPaint(true, false);
  if (!isVisible && !hasPainted) return null;
  return <Activity mode={isVisible ? 'visible' : 'hidden'}>{children}</Activity>;
}
