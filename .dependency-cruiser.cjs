// A layer may import only the layers listed after it.
const LAYERS = ['app', 'screens', 'ui', 'hooks', 'navigation', 'i18n', 'ledger', 'db', 'values'];

const DEVICE_PACKAGES = [
  '@op-engineering/',
  '@dr.pogodin/',
  '@react-native-documents/',
  'react-native-(iap|share|localize|image-crop-picker|zip-archive|html-to-pdf|restart)',
  'react-native-(get-random-values|nitro-modules|web)',
].map((name) => `node_modules/${name}`);

const forbidImport = (name, from, to) => ({
  name,
  severity: 'error',
  from: { path: from },
  to: { path: to },
});

module.exports = {
  forbidden: [
    ...LAYERS.slice(1).map((layer, index) =>
      forbidImport(
        `${layer}-imports-higher-layer`,
        `^src/${layer}/`,
        `^src/(${LAYERS.slice(0, index + 1).join('|')})/`,
      ),
    ),
    forbidImport('src-imports-adapter', '^src/', '^phone/'),
    forbidImport('src-imports-device-package', '^src/', DEVICE_PACKAGES),
    forbidImport('release-imports-tooling', '^(index.js|src/|phone/)', '^(dev|test|bench)/'),
    forbidImport('core-imports-react', '^src/(ledger|db|values|ports)/', 'node_modules/@?react'),
    forbidImport('ui-imports-sql', '^src/(app|screens|ui|hooks)/', ['drizzle-orm', '^src/db/']),
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
    },
  },
};
