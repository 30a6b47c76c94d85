import { useId } from 'react';

/** Returns a unique gradient id and the paint value that refers to it. */
export function useGradientId(): [id: string, paint: string] {
  const id = useId();
  return [id, `url(#${id})`];
}
