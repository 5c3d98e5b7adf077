/** The workspaces that the installed package runs, by name. */
export const SERVER_WORKSPACES: Record<string, string> = {
  '@homeed/ai': 'services/ai',
  '@homeed/api': 'services/api',
  '@homeed/database': 'packages/database',
  '@homeed/report': 'packages/report',
  '@homeed/shared': 'packages/shared',
};

/** What their code reads while it runs. */
export const ASSETS = [
  'apps/mobile/dist',
  'packages/database/prisma/migrations',
  'packages/report/templates',
  'services/ai/data',
  'services/ai/model',
];

/**
 * We use only this package's model files, and npm cannot install it: one of its dependencies is a
 * folder on its author's machine. So the files are copied in, and it is not a dependency.
 */
export const SPEECH_MODEL_PACKAGE = '@moonshine-ai/moonshine-js';
