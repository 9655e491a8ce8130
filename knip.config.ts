// Knip loads the phone's Expo config, which insists on a server's address.
process.env.PUBLIC_URL = 'https://homebell.example';

export default {
  ignoreBinaries: ['osmium'],
  // A type that an exported function's signature uses is exported with it.
  ignoreExportsUsedInFile: { interface: true, type: true },
  workspaces: {
    '.': {
      entry: [
        'dev/**/main.ts',
        'dev/bench/*/server.ts',
        'dev/journeys/server-host.ts',
        'test/journeys/*.{setup,spec}.ts',
      ],
    },
    backend: {
      entry: ['src/cli/{add-agent,import-area}.ts'],
      // Their font files are opened by path.
      ignoreDependencies: ['@expo-google-fonts/.*'],
    },
    // One test runs the kit's sheets on the kit's own library.
    'apps/mobile': { ignoreDependencies: ['react-native-modal'] },
    'apps/web': { entry: ['src/*/main.tsx'] },
  },
};
