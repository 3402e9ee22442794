import { loadDevelopmentEnvironment } from './environment.js';

Object.assign(process.env, loadDevelopmentEnvironment());
await import('../src/cli.js');
