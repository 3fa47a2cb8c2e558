CREATE TABLE "kysely_migration" ("name" varchar(255) not null primary key, "timestamp" varchar(255) not null);
insert into "kysely_migration" values ('001-first-release', '2027-01-06T14:56:22.909Z');
insert into "kysely_migration" values ('002-relational', '2027-01-06T14:56:23.081Z');
CREATE TABLE "kysely_migration_lock" ("id" varchar(255) not null primary key, "is_locked" integer default 0 not null);
insert into "kysely_migration_lock" values ('migration_lock', 0);
CREATE TABLE "allowances" ("key" text not null primary key, "used" integer not null, "expires_at" bigint not null);
insert into "allowances" values ('sign-in 27e56aec69d441477fb2d05674c185cbd79faf25249f7ed277a20a97b403b640 burst', 1, 1799247981199);
insert into "allowances" values ('sign-in 27e56aec69d441477fb2d05674c185cbd79faf25249f7ed277a20a97b403b640 day', 1, 1799333781199);
insert into "allowances" values ('maybe sent 27e56aec69d441477fb2d05674c185cbd79faf25249f7ed277a20a97b403b640', 1, 1799249181199);
insert into "allowances" values ('sms burst 127.0.0.1', 2, 1799247441199);
insert into "allowances" values ('sms hour 127.0.0.1', 2, 1799250981199);
insert into "allowances" values ('guess 27e56aec69d441477fb2d05674c185cbd79faf25249f7ed277a20a97b403b640', 1, 1799333781199);
insert into "allowances" values ('link 01a2eb80-4ecd-71c5-af9e-edf479a3d99e', 2, 1799247981199);
insert into "allowances" values ('pay 01a2eb80-5364-778b-b797-d153da167344', 1, 1799250981199);
insert into "allowances" values ('problem 01a2eb80-4ecd-71c5-af9e-edf479a3d99e', 1, 1799250981199);
insert into "allowances" values ('sign-in f216522f58879dea3590e3ff183c59cac4ac3e48e666c4225739ed62a139bfbb burst', 1, 1799247981199);
insert into "allowances" values ('sign-in f216522f58879dea3590e3ff183c59cac4ac3e48e666c4225739ed62a139bfbb day', 1, 1799333781199);
insert into "allowances" values ('maybe sent f216522f58879dea3590e3ff183c59cac4ac3e48e666c4225739ed62a139bfbb', 1, 1799249181199);
CREATE TABLE "answers" ("key" text not null, "expires_at" bigint not null, "data" text not null, user_id text);
insert into "answers" values ('o7wo7OzUAVQRP0wTiJh7qC', 1799333781199, '"01a2eb80-5b90-7b64-a5ad-f62e984d17c7"', null);
CREATE TABLE "offers" ("booking_id" text not null, "driver_id" text not null, "id" text not null, "user_id" text not null, "expires_at" bigint not null, "data" text not null, fare bigint not null default 0, eta_min integer not null default 0, constraint "one_offer_per_driver" primary key ("booking_id", "driver_id"));
insert into "offers" values ('01a2eb80-5b90-7b64-a5ad-f62e984d17c7', 'driver-4', '01a2eb80-5bfd-7a3f-89aa-26893d8e2a8b', '01a2eb80-4ecd-71c5-af9e-edf479a3d99e', 1799247411199, '{"id":"01a2eb80-5bfd-7a3f-89aa-26893d8e2a8b","rideRequestId":"01a2eb80-5b90-7b64-a5ad-f62e984d17c7","driverId":"driver-4","driverName":"Test Driver 4","photoUrl":"/photos/driver-4.png","carModel":"Honda Amaze","carClass":"sedan","plate":"MH01ZZ1004","driverRating":4.5,"driverRecord":null,"takesQr":true,"fare":22761,"etaMin":5,"createdAt":"2027-01-06T14:56:21.199Z","expiresAt":"2027-01-06T14:56:51.199Z"}', 22761, 5);
CREATE TABLE "jobs" ("id" text not null primary key, "kind" text not null, "attempt" integer not null, "due_at" bigint, "data" text not null, expires_at bigint);
insert into "jobs" values ('01a2eb80-56fe-755c-a843-78d8a8af887a', 'mail', 1, 1799247382199, '{"bookingId":"01a2eb80-5364-778b-b797-d153da167344"}', null);
insert into "jobs" values ('01a2eb80-5719-78d4-8656-c9f38f95bfd4', 'mail', 1, 1799247382199, '{"bookingId":"01a2eb80-5364-778b-b797-d153da167344"}', null);
insert into "jobs" values ('898000a44c29b27c1a39fd825cc48598', 'charge', 1, 1799247381699, '{}', null);
CREATE TABLE users (
    id text not null primary key,
    phone text unique,
    name text,
    email text,
    default_payment text not null check (default_payment in ('cash', 'wallet')),
    has_signed_in integer not null check (has_signed_in in (0, 1)),
    created_at bigint not null,
    erased_at bigint,
    check ((phone is null) = (erased_at is not null))
  );
insert into "users" values ('01a2eb80-4ecd-71c5-af9e-edf479a3d99e', '+919870000001', 'आशा D’Souza 🚕', 'asha@example.com', 'cash', 1, 1799247381199, null);
CREATE TABLE contacts (
    id text not null unique,
    user_id text not null references users (id),
    slot integer not null check (slot in (1, 2)),
    name text not null,
    phone text not null,
    primary key (user_id, slot)
  );
insert into "contacts" values ('01a2eb80-4fdb-7701-8cf7-9177a6c7d158', '01a2eb80-4ecd-71c5-af9e-edf479a3d99e', 1, 'Ravi''s phone', '+919876543210');
CREATE TABLE wallets (
    id text not null primary key,
    user_id text not null references users (id),
    provider text not null,
    linked_at bigint not null
  );
insert into "wallets" values ('01a2eb80-4f9d-758e-b899-96885b46b98b', '01a2eb80-4ecd-71c5-af9e-edf479a3d99e', 'Play Wallet', 1799247381199);
CREATE TABLE business_profiles (
    user_id text not null primary key references users (id),
    company text not null,
    gstin text not null check (length(gstin) = 15),
    billing_email text not null,
    address text
  );
insert into "business_profiles" values ('01a2eb80-4ecd-71c5-af9e-edf479a3d99e', 'Test Traders', '27AAACZ9999Z1ZC', 'accounts@example.com', null);
CREATE TABLE saved_places (
    user_id text not null references users (id),
    name text not null,
    label text not null,
    address text not null,
    lat double precision not null check (lat between -90 and 90),
    lng double precision not null check (lng between -180 and 180),
    kind text,
    note text,
    primary key (user_id, name)
  );
insert into "saved_places" values ('01a2eb80-4ecd-71c5-af9e-edf479a3d99e', 'home', 'Bandra West', 'Mumbai', 19.0596, 72.8295, 'locality', null);
CREATE TABLE sessions (
    token_hash text not null primary key,
    user_id text not null references users (id),
    created_at bigint not null,
    expires_at bigint not null
  );
insert into "sessions" values ('-wrFgWfTBtudf5iUdE4_P84vmR9BzPRk1TI_FJxsuOk', '01a2eb80-4ecd-71c5-af9e-edf479a3d99e', 1799247381199, 1814799381199);
CREATE TABLE sign_in_codes (
    code_hash text not null primary key,
    phone text not null,
    tries integer not null,
    expires_at bigint not null
  );
insert into "sign_in_codes" values ('16853ef94a7bcc3440f78c8bb91f4b64fab83e90c5ac7ce81eea232efccd1adb', '+919870000002', 0, 1799247681199);
CREATE TABLE drivers (
    id text not null primary key,
    name text not null,
    photo_url text,
    rating double precision not null check (rating between 1 and 5),
    phone_masked text,
    car_model text not null,
    car_class text not null check (car_class in ('hatchback', 'sedan', 'suv')),
    plate text not null,
    merchant_id text,
    checks_pin integer not null default 0 check (checks_pin in (0, 1)),
    prior_record_trips integer not null default 0 check (prior_record_trips >= 0),own_record_trips integer not null default 0 check (own_record_trips >= 0),prior_record_cancelled integer not null default 0 check (prior_record_cancelled >= 0),own_record_cancelled integer not null default 0 check (own_record_cancelled >= 0),prior_record_late integer not null default 0 check (prior_record_late >= 0),own_record_late integer not null default 0 check (own_record_late >= 0),
    removed_at bigint
  );
insert into "drivers" values ('driver-1', 'Test Driver 1', '/photos/driver-1.png', 4.5, '+912240000000', 'Toyota Innova', 'suv', 'MH01ZZ1001', 'testcab@example', 0, 0, 1, 0, 0, 0, 0, null);
insert into "drivers" values ('driver-2', 'Test Driver 2', '/photos/driver-2.png', 4.5, '+912240000000', 'Maruti Swift', 'hatchback', 'MH01ZZ1002', 'testcab@example', 0, 0, 1, 0, 0, 0, 0, null);
insert into "drivers" values ('driver-3', 'Test Driver 3', '/photos/driver-3.png', 4.5, '+912240000000', 'Honda Amaze', 'sedan', 'MH01ZZ1003', 'testcab@example', 0, 0, 0, 0, 0, 0, 0, null);
insert into "drivers" values ('driver-4', 'Test Driver 4', '/photos/driver-4.png', 4.5, '+912240000000', 'Honda Amaze', 'sedan', 'MH01ZZ1004', 'testcab@example', 0, 0, 0, 0, 0, 0, 0, null);
insert into "drivers" values ('driver-5', 'Test Driver 5', '/photos/driver-5.png', 4.5, '+912240000000', 'Honda Amaze', 'sedan', 'MH01ZZ1005', 'testcab@example', 0, 0, 0, 0, 0, 0, 0, null);
CREATE TABLE stickers (
    tag_qr text not null primary key,
    plate text not null,
    is_current integer not null check (is_current in (0, 1))
  );
insert into "stickers" values ('citycab:30e434cc4ba84d0aa39c497d294939ce', 'MH01ZZ1001', 1);
insert into "stickers" values ('citycab:2931f1eaf1bd47c0a2c9fa3c64fff63a', 'MH01ZZ1002', 1);
insert into "stickers" values ('citycab:75971ca8ed4348a999ddccc87942b1c6', 'MH01ZZ1003', 1);
insert into "stickers" values ('citycab:a5cd288f39954734a6de93a877f20aed', 'MH01ZZ1004', 1);
insert into "stickers" values ('citycab:05e052f9a1da469486388c163230c2ef', 'MH01ZZ1005', 1);
CREATE TABLE bookings (
  id text not null primary key,
  version integer not null,
  user_id text references users (id),
  city_id text not null,
  timezone text not null,
  trip_type text check (trip_type in ('local') or trip_type in ('rental') or trip_type in ('outstation')) not null,
  mode text check (mode in ('now') or mode in ('later')) not null,
  status text check (status in ('searching') or status in ('confirmed') or status in ('driver_assigned') or status in ('arriving') or status in ('on_trip') or status in ('completed') or status in ('cancelled') or status in ('no_driver')) not null,
  phase text check (phase in ('waiting') or phase in ('requested') or phase in ('driving') or phase in ('unpaid')),
  due_at bigint,
  source text check (source in ('app') or source in ('tagged_airport') or source in ('tagged_street') or source in ('counter')) not null,
  car_class text check (car_class in ('hatchback') or car_class in ('sedan') or car_class in ('suv')),
  car_classes text not null,

  
  pickup_lat double precision, pickup_lng double precision,
  pickup_label text, pickup_address text, pickup_kind text, pickup_note text,
  
  drop_lat double precision, drop_lng double precision,
  drop_label text, drop_address text, drop_kind text, drop_note text,
  stops text not null,
  pickup_advice text,
  route_line text,
  distance_m bigint,
  duration_s bigint,
  package_id text,
  outstation_kind text check (outstation_kind in ('one_way') or outstation_kind in ('return')),
  return_at bigint,
  scheduled_at bigint,
  passenger_phone text,
  passenger_name text,

  tagged_by text check (tagged_by in ('plate') or tagged_by in ('qr')),
  tag_confirmed integer not null check (tag_confirmed in (0, 1)),
  places_hidden integer not null check (places_hidden in (0, 1)),
  refused_taggers text not null,

  search_expires_at bigint,
  offered integer not null check (offered in (0, 1)),
  invited text not null,
  drivers_asked integer not null,
  auto_accept_max_fare bigint check (auto_accept_max_fare >= 0),
  auto_accept_max_eta_min integer,
  auto_accept_choices text,
  auto_accept_refusal text,
  reserved_driver_id text references drivers (id),
  reserved_driver text,
  held integer not null check (held in (0, 1)) default 0,
  texts_sent text not null default '[]',
  offer_id text,
  driver_id text references drivers (id),
  driver text,
  merchant_id text,
  eta_min integer,
  start_pin text,

  fare_mode text check (fare_mode in ('exact') or fare_mode in ('estimate')) not null,
  fares text not null,
  quoted_fare bigint check (quoted_fare >= 0),
  estimate_low bigint check (estimate_low >= 0),
  estimate_high bigint check (estimate_high >= 0),
  payment_method text check (payment_method in ('cash') or payment_method in ('wallet') or payment_method in ('pay_later') or payment_method in ('bharat_qr')) not null,
  wallet_id text,
  promo_code text,
  promo_discount_pct integer,
  promo_max_discount bigint check (promo_max_discount >= 0),
  business_gstin text,
  business_company text,
  business_address text,
  payer text check (payer in ('rider') or payer in ('company')) not null default 'rider',

  meter_distance_m bigint,
  meter_duration_s bigint,
  final_fare bigint check (final_fare >= 0),
  fare_lines text,
  discount bigint check (discount >= 0) not null,
  amount_due bigint check (amount_due >= 0),
  still_due bigint check (still_due >= 0) not null,
  payment_status text check (payment_status in ('unpaid') or payment_status in ('pending') or payment_status in ('paid')),
  cancelled_by text check (cancelled_by in ('rider') or cancelled_by in ('driver') or cancelled_by in ('operator')),
  close_reason text,

  created_at bigint not null,
  assigned_at bigint,
  promised_at bigint,
  arrived_at bigint,
  started_at bigint,
  left_at bigint,
  ended_at bigint,

  constraint driving_needs_a_driver check (phase <> 'driving' or driver_id is not null),
  constraint later_needs_a_time check (mode = 'now' or scheduled_at is not null)
);
insert into "bookings" values ('01a2eb80-518a-747b-ab69-05619e281b43', 2, '01a2eb80-4ecd-71c5-af9e-edf479a3d99e', 'mumbai', 'Asia/Kolkata', 'local', 'now', 'cancelled', null, null, 'app', null, '["hatchback","sedan","suv"]', 19.0974, 72.8745, 'Mumbai Airport Terminal 2', 'Sahar, Mumbai', 'airport', null, 19.0596, 72.8295, 'Bandra West', 'Mumbai', 'locality', null, '[]', 'At Mumbai airport, Terminal 2, follow the signs from arrivals to cab pickup. If you see our counter, its staff can help.', null, 8541, 1486, null, null, null, null, null, null, null, 0, 0, '[]', 1799247501199, 0, '[]', 0, null, null, null, null, null, null, 0, '[]', null, null, null, null, null, null, 'exact', '[{"carClass":"hatchback","estimate":19434,"low":15548,"high":23320,"tariff":{"baseFare":5000,"perKm":1400,"perMin":100,"minFare":10000}},{"carClass":"sedan","estimate":22761,"low":18209,"high":27313,"tariff":{"baseFare":6000,"perKm":1600,"perMin":125,"minFare":12000}},{"carClass":"suv","estimate":31505,"low":25204,"high":37806,"tariff":{"baseFare":9000,"perKm":2200,"perMin":150,"minFare":18000}}]', null, null, null, 'cash', null, null, null, null, null, null, null, 'rider', null, null, null, null, 0, null, 0, null, 'rider', null, 1799247381199, null, null, null, null, null, 1799247381199);
insert into "bookings" values ('01a2eb80-5364-778b-b797-d153da167344', 10, '01a2eb80-4ecd-71c5-af9e-edf479a3d99e', 'mumbai', 'Asia/Kolkata', 'rental', 'now', 'completed', null, null, 'app', 'suv', '["hatchback","sedan","suv"]', 19.0596, 72.8295, 'Bandra West', 'Mumbai', 'locality', null, null, null, null, null, null, null, '[]', null, null, 0, 0, 'mumbai-half_day-4h-suv', null, null, null, null, null, null, 0, 0, '[]', 1799247501199, 0, '[]', 0, null, null, null, null, null, null, 0, '[]', '01a2eb80-53c5-7e7d-8966-274eae013ad9', 'driver-1', '{"id":"driver-1","name":"Test Driver 1","photoUrl":"/photos/driver-1.png","rating":4.5,"phoneMasked":"+912240000000","carModel":"Toyota Innova","carClass":"suv","plate":"MH01ZZ1001","driverRecord":null}', 'testcab@example', 5, null, 'exact', '[{"carClass":"suv","estimate":130000,"low":130000,"high":130000,"tariff":{"id":"mumbai-half_day-4h-suv","cityId":"mumbai","carClass":"suv","kind":"half_day","hours":4,"includedKm":40,"price":130000,"extraKm":1800,"extraHour":20000}}]', 130000, null, null, 'cash', null, 'HALF', 50, 2500, '27AAACZ9999Z1ZC', 'Test Traders', null, 'rider', 9000, 1800, 130000, '[{"kind":"package","amount":130000,"quantity":null}]', 2500, 127500, 0, 'paid', null, null, 1799247381199, 1799247381199, 1799247681199, 1799247381199, 1799247381199, null, 1799247381199);
insert into "bookings" values ('01a2eb80-57c8-7c89-855a-3c09dfc1c948', 5, '01a2eb80-4ecd-71c5-af9e-edf479a3d99e', 'mumbai', 'Asia/Kolkata', 'local', 'now', 'completed', 'unpaid', null, 'app', 'hatchback', '["hatchback","sedan","suv"]', 19.0974, 72.8745, 'Mumbai Airport Terminal 2', 'Sahar, Mumbai', 'airport', null, 19.0596, 72.8295, 'Bandra West', 'Mumbai', 'locality', null, '[]', 'At Mumbai airport, Terminal 2, follow the signs from arrivals to cab pickup. If you see our counter, its staff can help.', null, 8541, 1486, null, null, null, null, null, null, null, 0, 0, '[]', 1799247501199, 0, '[]', 0, null, null, null, null, null, null, 0, '[]', '01a2eb80-57f1-7f55-8a3a-10d360d01c62', 'driver-2', '{"id":"driver-2","name":"Test Driver 2","photoUrl":"/photos/driver-2.png","rating":4.5,"phoneMasked":"+912240000000","carModel":"Maruti Swift","carClass":"hatchback","plate":"MH01ZZ1002","driverRecord":null}', 'testcab@example', 5, null, 'exact', '[{"carClass":"hatchback","estimate":19434,"low":15548,"high":23320,"tariff":{"baseFare":5000,"perKm":1400,"perMin":100,"minFare":10000}}]', 19434, null, null, 'wallet', '01a2eb80-4f9d-758e-b899-96885b46b98b', null, null, null, null, null, null, 'rider', 9000, 1800, 19434, '[{"kind":"base","amount":5000,"quantity":null},{"kind":"distance","amount":11957,"quantity":8541},{"kind":"time","amount":2477,"quantity":1486}]', 0, 19434, 19434, 'pending', null, null, 1799247381199, 1799247381199, 1799247681199, 1799247381199, 1799247381199, null, 1799247381199);
insert into "bookings" values ('01a2eb80-5b01-7d04-b8de-519ea333525f', 2, '01a2eb80-4ecd-71c5-af9e-edf479a3d99e', 'mumbai', 'Asia/Kolkata', 'outstation', 'later', 'confirmed', 'waiting', 1799249181199, 'app', 'sedan', '["sedan"]', 19.0596, 72.8295, 'Bandra West', 'Mumbai', 'locality', null, 18.5204, 73.8567, 'Pune', 'Maharashtra', 'town', null, '[]', null, null, 150842, 10980, null, 'one_way', null, 1799250981199, null, null, null, 0, 0, '[]', null, 0, '[]', 0, null, null, null, null, 'driver-3', '{"id":"driver-3","name":"Test Driver 3","photoUrl":"/photos/driver-3.png","rating":4.5,"phoneMasked":"+912240000000","carModel":"Honda Amaze","carClass":"sedan","plate":"MH01ZZ1003","driverRecord":null}', 1, '["ride_promised driver-3"]', null, null, null, null, null, null, 'estimate', '[{"carClass":"sedan","estimate":231095,"low":184876,"high":277314,"tariff":{"baseFare":35000,"perKm":1300,"perMin":0,"minFare":140000}}]', null, 184876, 277314, 'cash', null, null, null, null, null, null, null, 'rider', null, null, null, null, 0, null, 0, null, null, null, 1799247381199, null, null, null, null, null, null);
insert into "bookings" values ('01a2eb80-5b90-7b64-a5ad-f62e984d17c7', 1, '01a2eb80-4ecd-71c5-af9e-edf479a3d99e', 'mumbai', 'Asia/Kolkata', 'local', 'now', 'searching', 'requested', 1799247501199, 'app', 'sedan', '["sedan"]', 19.0974, 72.8745, 'Mumbai Airport Terminal 2', 'Sahar, Mumbai', 'airport', null, 19.0596, 72.8295, 'Bandra West', 'Mumbai', 'locality', null, '[]', 'At Mumbai airport, Terminal 2, follow the signs from arrivals to cab pickup. If you see our counter, its staff can help.', null, 8541, 1486, null, null, null, null, null, null, null, 0, 0, '[]', 1799247501199, 0, '[]', 0, null, null, null, null, null, null, 0, '[]', null, null, null, null, null, null, 'exact', '[{"carClass":"sedan","estimate":22761,"low":18209,"high":27313,"tariff":{"baseFare":6000,"perKm":1600,"perMin":125,"minFare":12000}}]', null, null, null, 'cash', null, null, null, null, null, null, null, 'rider', null, null, null, null, 0, null, 0, null, null, null, 1799247381199, null, null, null, null, null, null);
insert into "bookings" values ('01a2eb80-5cca-70bf-b8ad-39d386056b6a', 1, null, 'mumbai', 'Asia/Kolkata', 'local', 'now', 'on_trip', 'driving', null, 'tagged_street', 'sedan', '["sedan"]', 19.0974, 72.8745, 'Mumbai Airport Terminal 2', 'Sahar, Mumbai', 'airport', null, 19.0596, 72.8295, 'Bandra West', 'Mumbai', 'locality', null, '[]', 'At Mumbai airport, Terminal 2, follow the signs from arrivals to cab pickup. If you see our counter, its staff can help.', null, 8541, 1486, null, null, null, null, null, null, null, 0, 0, '[]', null, 0, '[]', 0, null, null, null, null, null, null, 0, '[]', null, 'driver-5', '{"id":"driver-5","name":"Test Driver 5","photoUrl":"/photos/driver-5.png","rating":4.5,"phoneMasked":"+912240000000","carModel":"Honda Amaze","carClass":"sedan","plate":"MH01ZZ1005","driverRecord":null}', 'testcab@example', null, null, 'estimate', '[{"carClass":"sedan","estimate":22761,"low":18209,"high":27313,"tariff":{"baseFare":6000,"perKm":1600,"perMin":125,"minFare":12000}}]', null, null, null, 'cash', null, null, null, null, null, null, null, 'rider', null, null, null, null, 0, null, 0, null, null, null, 1799247381199, 1799247381199, null, null, 1799247381199, null, null);
CREATE TABLE ratings (
  booking_id text not null primary key references bookings (id),
  stars integer not null check (stars between 1 and 5),
  tags text not null,
  comment text not null
);
insert into "ratings" values ('01a2eb80-5364-778b-b797-d153da167344', 5, '["polite"]', 'Two
lines');
CREATE TABLE trip_links (
    token text not null primary key,
    booking_id text not null references bookings (id),
    user_id text not null references users (id)
  );
insert into "trip_links" values ('FnvlFuyCTMmb4t2i9vIpmw', '01a2eb80-5b01-7d04-b8de-519ea333525f', '01a2eb80-4ecd-71c5-af9e-edf479a3d99e');
CREATE TABLE problems (
    id text not null primary key,
    booking_id text not null references bookings (id),
    user_id text not null references users (id),
    kind text not null check (kind in ('fare', 'lost_item', 'driver', 'trip_over', 'other')),
    text text not null,
    created_at bigint not null,
    reply text,
    resolved_at bigint
  );
insert into "problems" values ('01a2eb80-5758-7710-8267-c4feab131fd0', '01a2eb80-5364-778b-b797-d153da167344', '01a2eb80-4ecd-71c5-af9e-edf479a3d99e', 'lost_item', 'An umbrella', 1799247381199, null, null);
CREATE TABLE payments (
    id text not null primary key,
    booking_id text not null references bookings (id),
    position integer not null,
    reference text,
    method text not null check (method in ('cash', 'wallet', 'pay_later', 'bharat_qr')),
    payer text not null check (payer in ('rider', 'company')),
    may_charge integer not null check (may_charge in (0, 1)),
    wallet_provider text,
    amount bigint not null check (amount >= 0),
    status text not null check (status in ('pending', 'success', 'failed', 'refunded')),
    provider_ref text,
    open_url text,
    expires_at bigint,
    at bigint not null
  );
insert into "payments" values ('a51a9372f36957766458c9bc776852da', '01a2eb80-5364-778b-b797-d153da167344', 0, 'a51a9372f36957766458c9bc776852da', 'pay_later', 'rider', 1, null, 127500, 'failed', 'demo-2e8a4b13-5b4d', null, null, 1799247381199);
insert into "payments" values ('01a2eb80-56fc-75f4-9e7a-855f669c74b1', '01a2eb80-5364-778b-b797-d153da167344', 1, null, 'cash', 'rider', 1, null, 127500, 'success', null, null, null, 1799247381199);
insert into "payments" values ('898000a44c29b27c1a39fd825cc48598', '01a2eb80-57c8-7c89-855a-3c09dfc1c948', 0, '898000a44c29b27c1a39fd825cc48598', 'wallet', 'rider', 1, 'Play Wallet', 19434, 'pending', null, null, null, 1799247381199);
CREATE TABLE refunds (
    id text not null primary key,
    payment_id text not null references payments (id),
    position integer not null,
    amount bigint not null check (amount > 0),
    reason text not null,
    status text not null check (status in ('pending', 'success', 'failed')),
    provider_ref text,
    at bigint not null,
    unique (payment_id, position)
  );
insert into "refunds" values ('cf61ff76a7e6fb7cfde69af994c37c42', '01a2eb80-56fc-75f4-9e7a-855f669c74b1', 0, 1000, 'A detour', 'success', null, 1799247381199);
CREATE TABLE invoice_series (series text not null primary key, last_serial integer not null);
insert into "invoice_series" values ('INV2627', 1);
insert into "invoice_series" values ('CRN2627', 1);
CREATE TABLE invoices (
    number text not null primary key check (length(number) <= 16),
    booking_id text not null references bookings (id),
    refund_id text unique references refunds (id),
    issued_at bigint not null,
    supplier_name text,
    supplier_address text,
    supplier_gstin text not null,
    buyer_name text,
    buyer_address text,
    buyer_gstin text,
    service_code text not null,
    place_of_supply text not null,
    gst_pct double precision not null,
    total bigint not null check (total > 0),
    cgst bigint not null,
    sgst bigint not null check (sgst = cgst),
    igst bigint not null check (igst = 0 or cgst = 0)
  );
insert into "invoices" values ('INV2627-00000001', '01a2eb80-5364-778b-b797-d153da167344', null, 1799247381199, 'Test Cabs Ltd', '1 Test Road, Mumbai', '27AAACT0000T1Z5', 'Test Traders', null, '27AAACZ9999Z1ZC', '996412', '27', 5, 127500, 3036, 3036, 0);
insert into "invoices" values ('CRN2627-00000001', '01a2eb80-5364-778b-b797-d153da167344', 'cf61ff76a7e6fb7cfde69af994c37c42', 1799247381199, 'Test Cabs Ltd', '1 Test Road, Mumbai', '27AAACT0000T1Z5', 'Test Traders', null, '27AAACZ9999Z1ZC', '996412', '27', 5, 1000, 24, 24, 0);
CREATE TABLE link_requests (
    id text not null primary key,
    user_id text not null references users (id),
    provider text not null,
    expires_at bigint not null
  );
insert into "link_requests" values ('01a2eb80-507f-7adb-a1ca-efa6b4a1eda6', '01a2eb80-4ecd-71c5-af9e-edf479a3d99e', 'Empty Wallet', 1799247981199);
CREATE TABLE sos_events (
    id text not null primary key,
    user_id text not null references users (id),
    booking_id text references bookings (id),
    at bigint not null,
    lat double precision check (lat between -90 and 90),
    lng double precision check (lng between -180 and 180),
    position_at bigint,
    sent_to text not null,
    cab_driver_id text references drivers (id),
    cab_plate text,
    last_ping_at bigint,
    last_ping_lat double precision,
    last_ping_lng double precision,
    last_ping_heading double precision,
    remind_at bigint,
    acknowledged_at bigint,
    note text,
    check (acknowledged_at is null or remind_at is null)
  );
insert into "sos_events" values ('01a2eb80-5c2c-7a8a-999f-094d038f3316', '01a2eb80-4ecd-71c5-af9e-edf479a3d99e', '01a2eb80-5b90-7b64-a5ad-f62e984d17c7', 1799247381199, 19.07, 72.85, null, '["+919876543210"]', null, null, null, null, null, null, 1799247561199, null, null);
alter table users add column default_wallet_id text references wallets (id);
CREATE UNIQUE INDEX "one_answer_per_key" on "answers" ("key");
CREATE INDEX "answers_by_expiry" on "answers" ("expires_at");
CREATE INDEX "offers_of_driver" on "offers" ("driver_id");
CREATE INDEX "jobs_by_due" on "jobs" ("kind", "due_at");
update users set default_wallet_id = '01a2eb80-4f9d-758e-b899-96885b46b98b' where id = '01a2eb80-4ecd-71c5-af9e-edf479a3d99e';
CREATE INDEX wallets_of_rider on wallets (user_id, id);
CREATE INDEX sessions_of_user on sessions (user_id);
CREATE INDEX sessions_by_expiry on sessions (expires_at);
CREATE INDEX codes_of_phone on sign_in_codes (phone);
CREATE INDEX users_by_default_wallet on users (default_wallet_id) where default_wallet_id is not null;
CREATE INDEX drivers_by_plate on drivers (plate);
CREATE UNIQUE INDEX one_current_sticker_per_cab on stickers (plate) where is_current = 1;
CREATE INDEX bookings_of_rider on bookings (user_id, (coalesce(started_at, scheduled_at, created_at)), id);
CREATE INDEX unsettled_of_rider on bookings (user_id) where phase is not null;
CREATE INDEX open_requests on bookings (id) where phase = 'requested';
CREATE INDEX auto_accepting on bookings (id) where auto_accept_max_fare is not null;
CREATE INDEX promo_uses on bookings (user_id, promo_code) where promo_code is not null;
CREATE INDEX bookings_by_deadline on bookings (due_at) where due_at is not null;
CREATE INDEX rides_ahead on bookings (scheduled_at, id) where status = 'confirmed';
CREATE INDEX completed_trips on bookings (ended_at, id) where status = 'completed';
CREATE INDEX bookings_of_driver on bookings (driver_id) where driver_id is not null;
CREATE INDEX promises_of_driver on bookings (reserved_driver_id) where reserved_driver_id is not null;
CREATE UNIQUE INDEX one_trip_per_driver on bookings (driver_id) where phase = 'driving';
CREATE UNIQUE INDEX one_live_ride_per_rider on bookings (user_id)
    where mode = 'now' and phase in ('requested', 'driving') and left_at is null;
CREATE INDEX offers_by_expiry on offers (expires_at);
CREATE UNIQUE INDEX one_link_per_rider_and_trip on trip_links (booking_id, user_id);
CREATE INDEX problems_of_booking on problems (booking_id, id);
CREATE INDEX problems_of_rider on problems (user_id);
CREATE INDEX open_problems on problems (id) where resolved_at is null;
CREATE INDEX invoices_of_booking on invoices (booking_id);
CREATE UNIQUE INDEX one_invoice_per_trip on invoices (booking_id) where refund_id is null;
CREATE INDEX link_requests_of_rider on link_requests (user_id);
CREATE INDEX payments_of_booking on payments (booking_id);
CREATE UNIQUE INDEX one_payment_per_trip on payments (booking_id) where status <> 'failed';
CREATE INDEX sos_events_of_rider on sos_events (user_id, id);
CREATE INDEX open_sos_events on sos_events (id) where acknowledged_at is null;
CREATE INDEX sos_reminders on sos_events (remind_at) where remind_at is not null;
CREATE INDEX answers_of_rider on answers (user_id) where user_id is not null;
CREATE INDEX abandoned_jobs on jobs (expires_at) where expires_at is not null;
