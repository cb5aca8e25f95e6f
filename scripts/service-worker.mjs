import { generateSW } from 'workbox-build';

/** Caches the whole export on the first visit, so that every screen works offline. */
export async function writeServiceWorker(folder) {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default leaves out node_modules, which is in the fonts' paths.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 12_000_000,
    navigateFallback: '/index.html',
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: `${folder}/sw.js`,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
