create table attendance (
  id uuid primary key,
  user_id uuid not null references users,
  site_id uuid not null references sites,
  clock_in_at timestamptz(3) not null,
  clock_in_lat double precision,
  clock_in_lng double precision,
  accuracy_m double precision,
  distance_m double precision,
  clock_out_at timestamptz(3) check (clock_out_at >= clock_in_at),
  clock_out_off_site boolean,
  auto_closed boolean not null default false,
  mocked boolean not null default false,
  from_browser boolean not null default false
);
create unique index one_open_attendance_a_person on attendance (user_id) where clock_out_at is null;
create index attendance_by_person on attendance (user_id, clock_in_at desc, id desc);
create index attendance_by_time on attendance (clock_in_at);
