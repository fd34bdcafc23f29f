import { useLayoutEffect, useRef, type RefObject } from 'react';

/** Lets a long-lived callback read the value of the latest render. */
export function useLatestRef<Value>(value: Value): RefObject<Value> {
  const valueRef = useRef(value);
  useLayoutEffect(() => {
    valueRef.current = value;
  });
  return valueRef;
}
