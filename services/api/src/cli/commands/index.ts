import type { OperatorCommand } from '../command';
import { commands as books } from './books';
import { commands as family } from './family';
import { commands as community } from './community';
import { commands as demo } from './demo';
import { commands as ops } from './ops';

export const allCommands: OperatorCommand[] = [...books, ...family, ...community, ...demo, ...ops];
