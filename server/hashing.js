import { hash } from 'node:crypto';

export const computeSha256 = (data) => hash('sha256', data);

/** Derives a deterministic version 8 UUID from `parts`, for secondary records of one write. */
export const deriveUuid = (...parts) =>
  computeSha256(parts.join(' ')).replace(
    /^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/,
    '$1-$2-8$3-8$4-$5',
  );
