import { useEffect, useState } from 'react';

/** False until `delayMs` after the caller has mounted. */
export const useIsDelayOver = (delayMs: number): boolean => {
  const [isDelayOver, setIsDelayOver] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDelayOver(true), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
  return isDelayOver;
};
