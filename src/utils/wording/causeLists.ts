import causeLists from '../../../assets/causes.json';
import type { CauseListId } from '../../types/bloodGas';

interface CauseList {
  title: string;
  /** The test that separates this list from its sibling, or narrows it. */
  hint?: string;
  /** Common and dangerous causes are first. */
  causes: { name: string; examples?: string }[];
}

export const CAUSE_LISTS: Record<CauseListId, CauseList> = causeLists;
