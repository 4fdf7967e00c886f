import path from 'node:path';
import react from '@vitejs/plugin-react';
import {
  build,
  createServer,
  type InlineConfig,
  preview,
  type PreviewServer,
  type ViteDevServer,
} from 'vite';
import {PROJECT_ROOT} from '../../scripts/lib/files';
import {createBankPlugin} from './bankPlugin';
import {createWorkletsPlugin} from './workletsPlugin';

const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

interface ListenOptions {
  host?: string;
  port?: number;
}

function createConfig(isDevelopment: boolean): InlineConfig {
  return {
    configFile: false,
    root: path.join(PROJECT_ROOT, 'dev'),
    plugins: [createWorkletsPlugin(), react(), createBankPlugin()],
    define: {__DEV__: JSON.stringify(isDevelopment), global: 'globalThis'},
    resolve: {alias: {'react-native': 'react-native-web'}, extensions},
    optimizeDeps: {rolldownOptions: {resolve: {extensions}}},
  };
}

export async function startDevelopmentServer(options: ListenOptions): Promise<ViteDevServer> {
  const server = await createServer({...createConfig(true), server: options});
  return server.listen();
}

/** Builds into a directory of its own for each port, so that two servers can run at once. */
export async function startProductionServer(options: ListenOptions): Promise<PreviewServer> {
  const outDir = path.join(PROJECT_ROOT, `build/preview-${options.port ?? 'default'}`);
  const config: InlineConfig = {
    ...createConfig(false),
    build: {outDir, emptyOutDir: true, reportCompressedSize: false},
  };
  await build({...config, logLevel: 'error'});
  return preview({...config, preview: {...options, strictPort: true}});
}
