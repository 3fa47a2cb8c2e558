import * as accounts from './accounts.js';
import * as bookings from './bookings.js';
import * as drivers from './drivers.js';
import * as payments from './payments.js';
import * as plumbing from './plumbing.js';
import * as safety from './safety.js';
import { migrationTools } from './tools.js';
import * as trips from './trips.js';

// In the order of their foreign keys. Each has `up(tools)`, and lists in `replaces` the tables that it builds anew,
// with their named indexes. Until the end, every step can read those as `old_<table>`.
const STEPS = [accounts, drivers, bookings, trips, payments, safety, plumbing];

export const relational = (report) => ({
  async up(db) {
    const tools = migrationTools(db, report);
    const replaced = STEPS.flatMap(({ replaces }) => Object.entries(replaces));
    for (const [table, indexes] of replaced) {
      for (const index of indexes) await tools.run(`drop index ${index}`);
      await tools.run(`alter table ${table} rename to old_${table}`);
    }
    for (const step of STEPS) await step.up(tools);
    for (const [table] of replaced) await tools.run(`drop table old_${table}`);
  },
});
