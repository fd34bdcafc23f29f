import { dirname } from 'node:path';

export const PROJECT_DIRECTORY = dirname(__dirname);
