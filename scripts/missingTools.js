import { CHROMIUM_PATH } from '../e2e/support/chromium.js';
import { skipWithoutPostgres } from '../test-support/postgres.js';
import { hasRoutingEngine, INSTALL_ENGINE } from './steps/routingEngine.js';

/** The optional tools that this machine lacks, each with the tests that are skipped without it. */
export const missingTools = [
  !CHROMIUM_PATH && {
    name: 'Chromium',
    skips: 'the browser tests',
    remedy: 'Put it on PATH, or set CHROMIUM_PATH.',
  },
  skipWithoutPostgres && {
    name: 'PostgreSQL',
    skips: 'the tests on PostgreSQL',
    remedy: 'Put its initdb and pg_ctl on PATH.',
  },
  !hasRoutingEngine() && {
    name: 'the routing engine',
    skips: 'the road routing tests',
    remedy: `Run: npm ${INSTALL_ENGINE.join(' ')}`,
  },
].filter(Boolean);
