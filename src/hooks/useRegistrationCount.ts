import { useCallback, useState } from 'react';

/** Adds a registration, and returns the function that removes it. It can be used as an effect. */
export type Register = () => () => void;

export function useRegistrationCount(): [number, Register] {
  const [count, setCount] = useState(0);
  const register = useCallback(() => {
    setCount(previousCount => previousCount + 1);
    return () => setCount(previousCount => previousCount - 1);
  }, []);
  return [count, register];
}
