import { defineConfig } from 'vitest/config';

// Vitest runs every *.test.ts file. Jest runs every *.test.tsx file under the phone presets.
export default defineConfig({
  test: {
    include: ['{apps,packages,dev,test}/**/*.test.ts'],
    // Files in one worker share loaded modules, since importing the server takes seconds.
    isolate: false,
    restoreMocks: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
