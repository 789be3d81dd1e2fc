// A context with a hook that throws outside its provider.
import { createContext, useContext } from 'react';

export function requiredContext(name) {
  const Context = createContext(null);
  function useRequired() {
    const value = useContext(Context);
    if (value === null) throw new Error(`No ${name} provider above this component`);
    return value;
  }
  return [Context, useRequired];
}
