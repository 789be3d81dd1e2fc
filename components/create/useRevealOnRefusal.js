// Brings the cause into view when Save or Share is refused.
import { createContext, use, useEffect, useRef } from 'react';
import { useStore } from 'zustand';

/** Holds `reveal(view)`, which scrolls the form until that view is at its top. */
export const RevealContext = createContext(null);

/** `ref` goes on the part of the form that shows the problem `name`. */
export function useRevealOnRefusal(form, name) {
  const reveal = use(RevealContext);
  const ref = useRef(null);
  const refusal = useStore(form.state, (state) => state.refusal?.field === name && state.refusal);
  useEffect(() => {
    if (refusal) reveal(ref.current);
  }, [refusal, reveal]);
  return { ref, refusal };
}
