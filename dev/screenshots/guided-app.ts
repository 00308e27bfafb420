import { join } from 'node:path';
import { build, loadConfigFromFile, mergeConfig } from 'vite';

/** The app with its guide. It needs neither the service worker nor compressed copies. */
export async function buildGuidedApp(outDir: string): Promise<string> {
  const loaded = await loadConfigFromFile(
    { command: 'build', mode: 'production' },
    join(import.meta.dirname, '../../app/web/vite.config.mts'),
  );
  const entry = join(import.meta.dirname, '../app/tour/main.ts');
  await build(
    mergeConfig(
      { ...loaded?.config, configFile: false, plugins: [] },
      {
        resolve: { alias: { './main.ts': entry } },
        define: { 'process.env.NODE_ENV': '"production"' },
        oxc: { jsx: { development: false } },
        build: { outDir },
      },
    ),
  );
  return outDir;
}
