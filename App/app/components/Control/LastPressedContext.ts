import { createContext, type RefObject } from 'react';
import type { HostInstance } from 'react-native';

export type RememberPress = (control: RefObject<HostInstance | null>) => void;

/** Tells a page which control to give the focus back to. */
export const LastPressedContext = createContext<RememberPress>(() => {});
