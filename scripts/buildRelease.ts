import { parseArgs } from 'node:util';
import { buildRelease } from './builds';

const { values } = parseArgs({ options: { 'output-dir': { type: 'string', default: 'dist' } } });
buildRelease(values['output-dir']);
