export default {
  workspaces: {
    '.': {
      entry: ['bench/suites/*.js', 'bench/routes/scenarios/*.js', 'test/leaks/areas/*.js'],
      // Named in the Babel options of `test/screens/transformer.mjs`.
      ignoreDependencies: ['@babel/plugin-transform-dynamic-import'],
    },
    domain: { entry: ['locales/*/index.js'] },
    backend: {
      entry: ['src/index.js', 'src/adapters/*Worker.js'],
      // Resolved by path and served as static files.
      ignoreDependencies: ['@levelpitch/admin-panel'],
    },
    frontend: {
      entry: ['app/**/*.jsx', 'plugins/*.js', 'metro.config.js', '**/*.{web,ios,android}.{js,jsx}'],
      // knip assumes that every Expo app uses over-the-air updates.
      ignoreDependencies: ['expo-updates'],
    },
    'admin-panel': {
      entry: ['src/main.js'],
      // The browser imports this workspace's dependencies by URL.
      ignoreUnresolved: [/^\/admin\/packages\//],
      ignoreDependencies: [/./],
    },
    'dev/app': {
      entry: ['**/*.web.js'],
      expo: false,
      // `dev/metro.js` runs its CLI.
      ignoreDependencies: ['expo'],
    },
  },
};
