import { isOneOf } from './tools.js';

export const replaces = { drivers: ['drivers_by_plate', 'drivers_by_sticker'] };

const count = (column) => `${column} integer not null default 0 check (${column} >= 0)`;

export async function up({ run, carryOver }) {
  await run(`create table drivers (
    id text not null primary key,
    name text not null,
    photo_url text,
    rating double precision not null check (rating between 1 and 5),
    phone_masked text,
    car_model text not null,
    car_class text not null check (${isOneOf('car_class', ['hatchback', 'sedan', 'suv'])}),
    plate text not null,
    merchant_id text,
    checks_pin integer not null default 0 check (checks_pin in (0, 1)),
    ${['trips', 'cancelled', 'late'].flatMap((name) => [count(`prior_record_${name}`), count(`own_record_${name}`)])},
    removed_at bigint
  )`);
  await carryOver('drivers', (driver, { id }) => ({
    drivers: [
      {
        id,
        name: driver.name,
        photo_url: driver.photoUrl,
        rating: driver.rating,
        phone_masked: driver.phoneMasked,
        car_model: driver.carModel,
        car_class: driver.carClass,
        plate: driver.plate,
        merchant_id: driver.merchantId,
      },
    ],
  }));
  await run('create index drivers_by_plate on drivers (plate)');

  // Each driver had a sticker of their own. All of a cab's stay good, and one of them is given out from now on.
  await run(`create table stickers (
    tag_qr text not null primary key,
    plate text not null,
    is_current integer not null check (is_current in (0, 1))
  )`);
  await run(`insert into stickers (tag_qr, plate, is_current)
    select tag_qr, plate, case when row_number() over (partition by plate order by id) = 1 then 1 else 0 end
    from old_drivers`);
  await run('create unique index one_current_sticker_per_cab on stickers (plate) where is_current = 1');
}
