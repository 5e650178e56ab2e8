import { useState } from 'react';
import type { TextInput } from 'react-native';

export interface FocusChain<Name extends string> {
  registerInput: (name: Name, input: TextInput | null) => void;
  /** Focuses the first mounted input after `name`. */
  focusNext: (name: Name) => void;
}

function createFocusChain<Name extends string>(order: readonly Name[]): FocusChain<Name> {
  const inputs = new Map<Name, TextInput | null>();
  return {
    registerInput: (name, input) => void inputs.set(name, input),
    focusNext: name => {
      const laterInputs = order.slice(order.indexOf(name) + 1).map(later => inputs.get(later));
      laterInputs.find(Boolean)?.focus();
    },
  };
}

/** Lets the keyboard's Next key move through a form's inputs in `order`. */
export function useFocusChain<Name extends string>(order: readonly Name[]): FocusChain<Name> {
  const [focusChain] = useState(() => createFocusChain(order));
  return focusChain;
}
