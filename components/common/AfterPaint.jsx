import { useHasPainted } from '../../hooks/common/useHasPainted';

/** Mounts `children` after the next frame, so that they do not delay the content around them. */
export function AfterPaint({ children }) {
  return useHasPainted() ? children : null;
}
