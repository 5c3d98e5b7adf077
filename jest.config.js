// The phone app has its own config, with the iOS and Android presets.
const onNode = {
  testEnvironment: 'node',
  extensionsToTreatAsEsm: ['.ts'],
  transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/.cache'],
};

export default {
  testTimeout: 240_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    { ...onNode, displayName: 'packages', testMatch: ['<rootDir>/packages/*/test/**/*.test.ts'] },
    { ...onNode, displayName: 'ai', testMatch: ['<rootDir>/services/ai/test/**/*.test.ts'] },
    { ...onNode, displayName: 'api', testMatch: ['<rootDir>/services/api/test/**/*.test.ts'] },
    { ...onNode, displayName: 'e2e', testMatch: ['<rootDir>/e2e/**/*.test.ts'] },
  ],
};
