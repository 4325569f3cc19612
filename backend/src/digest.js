import { createHmac, timingSafeEqual } from 'node:crypto';

/** A keyed digest of `parts`. The first part names its use, so one kind never passes for another. */
export const digest = (ctx, ...parts) =>
  createHmac('sha256', ctx.key).update(JSON.stringify(parts)).digest('base64url');

export function isDigestOf(ctx, claimed, ...parts) {
  const [given, expected] = [String(claimed), digest(ctx, ...parts)].map((text) =>
    Buffer.from(text),
  );
  return given.length === expected.length && timingSafeEqual(given, expected);
}
