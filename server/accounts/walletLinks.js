import { defineQuery, defineWrite } from '../db/defineQuery.js';
import { defineTable, instant, plain } from '../db/defineTable.js';

export const walletLinks = defineTable('wallets', { id: plain, userId: plain, provider: plain, linkedAt: instant });

export const listWallets = defineQuery(
  (db, p) => db.selectFrom('wallets').select(walletLinks.columns).where('user_id', '=', p.userId).orderBy('id'),
  (rows) => rows.map((row) => ({ ...walletLinks.read(row), linked: true })),
);

export const deleteWallet = defineWrite((db, p) => db.deleteFrom('wallets').where('id', '=', p.id));
