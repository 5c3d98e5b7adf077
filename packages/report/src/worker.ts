import workerpool from 'workerpool';
import { createTypesetter } from './typesetter';

workerpool.worker({ typeset: createTypesetter() });
