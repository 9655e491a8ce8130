/**
 * A page may use its own server and nothing else. Photos and documents are linked by the public
 * address, which may not be the one that the page was opened on.
 */
export function pagePolicy(publicUrl: string): string {
  const { origin } = new URL(publicUrl);
  return [
    "default-src 'none'",
    "script-src 'self'",
    "worker-src 'self'",
    // Mantine writes its theme and responsive rules into style elements.
    "style-src 'self' 'unsafe-inline'",
    "font-src 'self'",
    // MapLibre's style sheet holds its icons as data URLs.
    `img-src 'self' data: ${origin}`,
    // Safari before 15.4 doesn't count a socket as 'self'.
    `connect-src 'self' ${origin.replace(/^http/, 'ws')}`,
    `frame-src ${origin}`,
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}
