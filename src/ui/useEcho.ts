import { useLayoutEffect, useState } from 'react';

/**
 * A controlled value that shows a change at once. In a sheet, the real value comes back one render late, and a native
 * control that is handed the old one meanwhile moves its caret or turns its wheel back.
 */
export function useEcho<T>(value: T | undefined, onChange?: ((next: T) => unknown) | null) {
  const [echo, setEcho] = useState<T>();
  useLayoutEffect(() => setEcho(undefined), [echo]);
  const change = (next: T) => {
    setEcho(next);
    onChange?.(next);
  };
  return [echo ?? value, change] as const;
}
