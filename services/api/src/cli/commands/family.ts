import type { OperatorCommand } from '../command';

export const commands: OperatorCommand[] = [];
