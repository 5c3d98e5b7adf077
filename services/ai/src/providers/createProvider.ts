import type { AiSettings } from '../settings';
import { askModelServer } from './modelServer';
import type { AiProvider, BuiltInTools } from './types';

export function createProvider(settings: AiSettings['provider'], tools: BuiltInTools): AiProvider {
  switch (settings.name) {
    case 'built-in':
      return { answer: (task, input) => task.builtIn(input, tools) };
    case 'canned':
      return { answer: async (task, input) => task.canned(input) };
    case 'malformed':
      return { answer: async () => ({ subjects: [{ subject: 'astrology', confidence: 7 }] }) };
    case 'model-server':
      return {
        answer(task, input) {
          const prompt = task.prompt(input);
          return prompt ? askModelServer(settings, task, prompt) : task.builtIn(input, tools);
        },
      };
  }
}
