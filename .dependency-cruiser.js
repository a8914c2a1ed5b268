const TESTS = '\\.test\\.tsx?$';

/** The folders of `src` that each folder may import, besides itself. */
const ARROWS = {
  app: ['features'],
  features: ['ui', 'i18n', 'ledger', 'documents', 'domain', 'platform'],
  ui: ['i18n', 'domain'],
  i18n: ['domain'],
  ledger: ['documents', 'domain', 'storage', 'platform'],
  documents: ['i18n', 'domain'],
  storage: ['domain'],
  platform: ['domain'],
  domain: [],
};

const forbid = (name, from, to) => ({
  name,
  severity: 'error',
  from: { pathNot: TESTS, ...from },
  to,
});

module.exports = {
  forbidden: [
    ...Object.entries(ARROWS).map(([folder, allowed]) =>
      forbid(
        `${folder}-arrows`,
        { path: `^src/${folder}/` },
        { path: '^src/', pathNot: `^src/(${[folder, ...allowed].join('|')})/` },
      ),
    ),
    forbid(
      'core-is-free-of-react',
      { path: '^src/(domain|documents|ledger)/' },
      { path: 'node_modules/(react|react-native[^/]*|expo[^/]*)/' },
    ),
    forbid(
      'ui-knows-only-dates',
      { path: '^src/ui/' },
      { path: '^src/domain/', pathNot: '^src/domain/(calendar|vocabulary)\\.ts$' },
    ),
    forbid(
      'devices-only-through-platform',
      { path: '^src/(features|ui|i18n)/' },
      {
        path: 'node_modules/(expo-|drizzle-orm)',
        pathNot: 'node_modules/expo-(router|status-bar)/',
      },
    ),
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid('no-unresolved', {}, { couldNotResolve: true }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
    },
  },
};
