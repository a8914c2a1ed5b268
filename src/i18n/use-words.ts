import { createContext, use } from 'react';
import { english } from './words';

export const WordsContext = createContext(english);

export const useWords = () => use(WordsContext);
