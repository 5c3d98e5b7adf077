import { createAiService, type AiService } from '@homeed/ai/service';
import { readAiSettings } from '@homeed/ai/settings';
import { defineResource } from '../context';

export const aiService = defineResource<AiService>({
  open: ({ config }) => createAiService(readAiSettings(config.env, config)),
  close: (ai) => ai.close(),
});
