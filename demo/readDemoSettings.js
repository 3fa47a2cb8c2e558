import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { readSettings } from '../server/settings.js';

/** The usual settings, less every one that could reach production's data or gateways. An imported map is shared. */
export function readDemoSettings({ DATABASE_URL, SMS_URL, SMTP_URL, MAIL_FROM, PAYMENT_URL, ...env }) {
  const { dataDir, mapDir } = readSettings(env, { serving: false });
  const demoEnv = {
    ...env,
    DATA_DIR: join(dataDir, 'demo'),
    DISPATCH_KEY: env.DISPATCH_KEY || randomBytes(24).toString('hex'),
    LOG_LEVEL: env.LOG_LEVEL || 'warn',
  };
  return { ...readSettings(demoEnv, { serving: false }), mapDir };
}
