import { createContext, type ReactNode } from 'react';

/** Makes a view its card's drag handle, where the card is in a sortable list. */
export const DragHandleContext = createContext(
  (handle: ReactNode): ReactNode => handle
);
