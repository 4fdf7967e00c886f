import {createHash} from 'node:crypto';

export function computeSha256(data: string | Uint8Array): string {
  return createHash('sha256').update(data).digest('hex');
}

/** The first 10 hex digits of the SHA-256 of `values` as JSON. */
export function computeShortHash(...values: unknown[]): string {
  return computeSha256(JSON.stringify(values)).slice(0, 10);
}
