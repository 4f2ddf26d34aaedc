import { createContext } from 'react';

/** The `requestedAt` of a task list. As a prop, it would re-render every card after each refetch. */
export const RequestedAtContext = createContext(null);
