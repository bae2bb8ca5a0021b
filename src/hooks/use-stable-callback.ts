import { useLayoutEffect, useRef, useState } from "react";

/** Returns a function that never changes and calls the latest `callback`, for memoised rows. */
export function useStableCallback<Arguments extends unknown[]>(
  callback: (...args: Arguments) => void,
): (...args: Arguments) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  const [stableCallback] = useState(
    () =>
      (...args: Arguments) =>
        callbackRef.current(...args),
  );
  return stableCallback;
}
