import { isOneOf, millisecondsOf } from './tools.js';

const SESSION_LIFE_MS = 180 * 24 * 60 * 60_000;

export const replaces = { users: [], sessions: ['sessions_of_user'], sign_in_codes: [] };

const TABLES = [
  `create table users (
    id text not null primary key,
    phone text unique,
    name text,
    email text,
    default_payment text not null check (${isOneOf('default_payment', ['cash', 'wallet'])}),
    has_signed_in integer not null check (has_signed_in in (0, 1)),
    created_at bigint not null,
    erased_at bigint,
    check ((phone is null) = (erased_at is not null))
  )`,
  `create table contacts (
    id text not null unique,
    user_id text not null references users (id),
    slot integer not null check (slot in (1, 2)),
    name text not null,
    phone text not null,
    primary key (user_id, slot)
  )`,
  `create table wallets (
    id text not null primary key,
    user_id text not null references users (id),
    provider text not null,
    linked_at bigint not null
  )`,
  'create index wallets_of_rider on wallets (user_id, id)',
  `create table business_profiles (
    user_id text not null primary key references users (id),
    company text not null,
    gstin text not null check (length(gstin) = 15),
    billing_email text not null,
    address text
  )`,
  `create table saved_places (
    user_id text not null references users (id),
    name text not null,
    label text not null,
    address text not null,
    lat double precision not null check (lat between -90 and 90),
    lng double precision not null check (lng between -180 and 180),
    kind text,
    note text,
    primary key (user_id, name)
  )`,
  `create table sessions (
    token_hash text not null primary key,
    user_id text not null references users (id),
    created_at bigint not null,
    expires_at bigint not null
  )`,
  'create index sessions_of_user on sessions (user_id)',
  'create index sessions_by_expiry on sessions (expires_at)',
  `create table sign_in_codes (
    code_hash text not null primary key,
    phone text not null,
    tries integer not null,
    expires_at bigint not null
  )`,
  'create index codes_of_phone on sign_in_codes (phone)',
  // Users and wallets refer to each other, so this link waits until both are filled.
  'create table default_wallets (user_id text not null primary key, wallet_id text not null)',
];

function rowsOf({ id, wallets, business, ...user }) {
  const usualWallets = wallets.filter((wallet) => wallet.id === user.defaultWalletId);
  return {
    users: [
      {
        id,
        phone: user.phone,
        name: user.name,
        email: user.email,
        default_payment: user.defaultPayment,
        has_signed_in: Number(user.hasSignedIn),
        created_at: millisecondsOf(user.createdAt),
      },
    ],
    contacts: user.contacts.map(({ id: contactId, slot, name, phone }) => ({
      id: contactId,
      user_id: id,
      slot,
      name,
      phone,
    })),
    wallets: wallets.map((wallet) => ({
      id: wallet.id,
      user_id: id,
      provider: wallet.provider,
      linked_at: millisecondsOf(wallet.linkedAt),
    })),
    business_profiles: business
      ? [{ user_id: id, company: business.company, gstin: business.gstin, billing_email: business.billingEmail }]
      : [],
    default_wallets: usualWallets.map((wallet) => ({ user_id: id, wallet_id: wallet.id })),
  };
}

export async function up({ run, carryOver }) {
  for (const statement of TABLES) await run(statement);
  await carryOver('users', rowsOf);

  const afterwards = [
    'alter table users add column default_wallet_id text references wallets (id)',
    `update users set default_wallet_id = (select wallet_id from default_wallets where user_id = users.id)
      where id in (select user_id from default_wallets)`,
    'drop table default_wallets',
    'create index users_by_default_wallet on users (default_wallet_id) where default_wallet_id is not null',
    // The first release did not note when a session was last used, so the upgrade counts as a use.
    `insert into sessions select token_hash, user_id, created_at, ${Date.now() + SESSION_LIFE_MS} from old_sessions`,
    'insert into sign_in_codes select code_hash, phone, tries, expires_at from old_sign_in_codes',
    // These keys spelt out phone numbers.
    "delete from allowances where key like 'sms %'",
  ];
  for (const statement of afterwards) await run(statement);
}
