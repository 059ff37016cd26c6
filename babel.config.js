// Metro rejects the `import(expression)` in Kysely's FileMigrationProvider, which the app never uses.
function rejectDynamicImports({ template }) {
  return {
    visitor: {
      Import(path) {
        path.parentPath.replaceWith(
          template.expression.ast`Promise.reject(new Error('Dynamic import is not supported'))`,
        );
      },
    },
  };
}

module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  // zod uses `export * as`, which React Native's preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
  overrides: [
    {
      test: filename => filename?.endsWith('file-migration-provider.js') ?? false,
      plugins: [rejectDynamicImports],
    },
  ],
};
