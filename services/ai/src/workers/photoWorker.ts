import { loadPrintReader } from '../photos/printReader';
import { giveWay, serve } from './serve';

giveWay();

const methods = { ready: () => true, ...(await loadPrintReader()) };
export type PhotoMethods = typeof methods;

serve(methods);
