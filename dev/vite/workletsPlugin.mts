import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/** Runs the Babel plugin that records what each Reanimated worklet captures. */
export function workletsPlugin(): Plugin {
  return {
    name: 'ferrule:worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\.(m?js|tsx?)$/, exclude: /\/node_modules\/\.vite\// },
        code: /['"]worklet['"]|react-native-(reanimated|gesture-handler|worklets)/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          retainLines: true,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
          },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true, disableSourceMaps: true }],
          ],
        });
        return { code: result?.code ?? code, map: null };
      },
    },
  };
}
