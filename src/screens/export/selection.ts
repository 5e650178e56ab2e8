/** Indexes into a patient's evaluations, newest first. They cover rows that are not loaded yet. */
export type Selection = ReadonlySet<number>;

export function selectRange(startIndex: number, endIndex: number): Selection {
  return new Set(Array.from({ length: endIndex - startIndex }, (_, offset) => startIndex + offset));
}

export function toggleIndex(selection: Selection, index: number): Selection {
  const nextSelection = new Set(selection);
  if (!nextSelection.delete(index)) nextSelection.add(index);
  return nextSelection;
}
