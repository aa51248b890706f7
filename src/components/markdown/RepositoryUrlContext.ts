import { createContext } from 'react';

/** The web URL of the repository against which a body's relative URLs resolve. */
export const RepositoryUrlContext = createContext('');
