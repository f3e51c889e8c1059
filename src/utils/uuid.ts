function createRandomHex(digitCount: number): string {
  return Array.from({ length: digitCount }, () =>
    Math.floor(Math.random() * 16).toString(16),
  ).join('');
}

/**
 * Returns a version 7 UUID (RFC 9562) for use as a record id, never as a secret.
 * Hermes has no Web Crypto; the millisecond prefix keeps ids unique across
 * devices even if two `Math.random` sequences coincide.
 */
export function createUuid(): string {
  const timestamp = Date.now().toString(16).padStart(12, '0');
  const variant = (8 + Math.floor(Math.random() * 4)).toString(16);
  return [
    timestamp.slice(0, 8),
    timestamp.slice(8),
    `7${createRandomHex(3)}`,
    `${variant}${createRandomHex(3)}`,
    createRandomHex(12),
  ].join('-');
}
