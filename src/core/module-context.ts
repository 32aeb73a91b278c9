import { type Context, createContext, use } from 'react';

/** A module's context, and the hook that reads it. */
export function moduleContext<Module>(
  name: string
): readonly [Context<Module | null>, () => Module] {
  const context = createContext<Module | null>(null);
  function useModule(): Module {
    const module = use(context);
    if (module === null) throw new Error(`The ${name} module is not mounted.`);
    return module;
  }
  return [context, useModule];
}
