module.exports = {
  forbidden: [
    {
      name: 'no-module-cycle',
      comment: 'Modules must not import each other, not even for types.',
      severity: 'error',
      from: {},
      to: { circular: true },
    },
    {
      name: 'no-domain-cycle',
      comment: 'The directories of functions/src import each other in one direction only.',
      severity: 'error',
      scope: 'folder',
      from: { path: '^functions/src/[^/]+$' },
      to: { path: '^functions/src/[^/]+$', circular: true },
    },
  ],
  options: {
    exclude: ['node_modules', '\\.test\\.tsx?$'],
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'] },
  },
};
