import { useEffect, useState } from 'react';

/** Returns `value` once it has not changed for `delayMs`, and `initialValue` at first. */
export function useDebouncedValue(value, delayMs, initialValue = value) {
  const [debouncedValue, setDebouncedValue] = useState(initialValue);
  useEffect(() => {
    if (value === debouncedValue) {
      return undefined;
    }
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, debouncedValue, delayMs]);
  return debouncedValue;
}
