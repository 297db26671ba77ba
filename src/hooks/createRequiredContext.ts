import { createContext, useContext } from 'react';

/** Returns a context and a hook that throws outside the context's provider. */
export function createRequiredContext<Value>(contextName: string) {
  const Context = createContext<Value | null>(null);
  function useValue(): Value {
    const value = useContext(Context);
    if (value === null) throw new Error(`No provider for context: contextName=${contextName}`);
    return value;
  }
  return [Context, useValue] as const;
}
