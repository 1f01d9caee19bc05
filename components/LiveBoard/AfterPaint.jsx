import { useEffect, useState } from 'react';

/** Mounts `children` after the next frame, so that they do not delay the content around them. */
export function AfterPaint({ children }) {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    let timer;
    const frameId = requestAnimationFrame(() => {
      timer = setTimeout(() => setHasPainted(true));
    });
    return () => {
      cancelAnimationFrame(frameId);
      clearTimeout(timer);
    };
  }, []);
  return hasPainted ? children : null;
}
