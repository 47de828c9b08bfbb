import { createRequire } from 'node:module';
import { dirname } from 'node:path';

const require = createRequire(import.meta.url);

/** These ship as ES modules, besides those that the preset knows of. */
const ALSO_TRANSFORMED = 'color|standard-navigation';

function project(platform) {
  const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  // Compiled as Metro compiles it, with the React Compiler.
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  const babel = (isNodeModule) => [
    'babel-jest',
    {
      presets: ['babel-preset-expo'],
      plugins: ['@babel/plugin-transform-dynamic-import'],
      caller: { ...caller, isNodeModule },
    },
  ];
  return {
    displayName: platform,
    preset: dirname(require.resolve(`jest-expo/${platform}/jest-preset`)),
    rootDir: process.cwd(),
    roots: ['<rootDir>/test/app', '<rootDir>/mobile'],
    testMatch: ['**/*.test.tsx'],
    testPathIgnorePatterns: platform === 'android' ? [] : ['\\.android\\.test\\.tsx$'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/mobile/$1' },
    transform: { '/node_modules/.+\\.[jt]sx?$': babel(true), ...transform, '\\.[jt]sx?$': babel(false) },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ALSO_TRANSFORMED}|`),
    ),
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/app/setup.ts'],
  };
}

export default {
  projects: ['ios', 'android'].map(project),
  globalSetup: './start-backend.js',
  globalTeardown: './stop-backend.js',
  // More workers can exceed PostgreSQL's default `max_connections` of 100.
  maxWorkers: 3,
  testTimeout: 180_000,
};
