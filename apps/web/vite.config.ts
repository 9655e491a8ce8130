import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { defineConfig, type Plugin } from 'vite';

/** The server sends these twins as they are, so it never spends time compressing. */
const gzippedTwins: Plugin = {
  name: 'gzipped-twins',
  writeBundle({ dir = '' }, bundle) {
    for (const file of Object.values(bundle)) {
      const content = file.type === 'chunk' ? file.code : file.source;
      writeFileSync(join(dir, `${file.fileName}.gz`), gzipSync(content));
    }
  },
};

export default defineConfig({
  plugins: [gzippedTwins],
  build: {
    rolldownOptions: {
      input: ['console.html', 'share.html'],
      // Libraries mark their files 'use client' for server rendering, which we don't do.
      checks: { moduleLevelDirective: false },
    },
    // The content security policy allows no inline font.
    assetsInlineLimit: 0,
    // MapLibre alone is 1 MB. It loads after the page has been drawn.
    chunkSizeWarningLimit: 1200,
  },
});
