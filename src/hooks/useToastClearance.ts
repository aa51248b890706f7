import { useFocusEffect } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import type { Register } from './useRegistrationCount';

export const BottomBarRegistryContext = createContext<Register>(() => () => undefined);

/** Keeps toasts above the calling bottom bar while its screen has the focus. */
export function useToastClearance(): void {
  useFocusEffect(useContext(BottomBarRegistryContext));
}
