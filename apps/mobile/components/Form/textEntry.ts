import { createContext } from 'react';
import { TextInput } from 'react-native';

/** The input that text boxes draw. A sheet on a phone swaps in one that moves with the keyboard. */
export const TextEntry = createContext({ Input: TextInput });
