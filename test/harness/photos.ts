import sharp from 'sharp';

/** A JPEG, as a sharp pipeline that a test can add metadata to. */
export const blankImage = (width = 40, height = 30) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } }).jpeg();

/** Follows one of the server's own links, as someone who isn't signed in. */
export const openLink = (server, url) =>
  server.stranger.get(url.replace(server.config.publicUrl, ''));
