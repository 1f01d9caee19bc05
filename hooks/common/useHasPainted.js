import { startTransition, useEffect, useState } from 'react';

/** False until the frame after the component mounts has been drawn. */
export function useHasPainted() {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    let timer;
    const frameId = requestAnimationFrame(() => {
      // A transition lets a tap interrupt the render that follows.
      timer = setTimeout(() => startTransition(() => setHasPainted(true)));
    });
    return () => {
      cancelAnimationFrame(frameId);
      clearTimeout(timer);
    };
  }, []);
  return hasPainted;
}
