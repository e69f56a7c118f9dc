// False inside a reflection form that is built before the reveal: it must hold no earlier concept.
import { createContext } from 'react';

export const MayHint = createContext(true);
