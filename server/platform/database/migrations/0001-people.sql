create extension if not exists btree_gist;
create extension if not exists unaccent;

create table users (
  id uuid primary key default gen_random_uuid(),
  auth_subject text unique,
  email text not null unique check (email = lower(email)),
  display_name text not null,
  phone text,
  roles text[] not null default '{staff}'
    check ('staff' = any (roles) and roles <@ '{staff,approver,finance,admin}'),
  manager_id uuid references users check (manager_id <> id),
  bank_last4 text check (bank_last4 ~ '^[0-9]{4}$'),
  employee_no text unique deferrable,
  active boolean not null default true,
  wrong_codes integer not null default 0,
  locked_until timestamptz(3),
  created_at timestamptz(3) not null
);
create index users_by_manager on users (manager_id) include (id, display_name, active);
create index users_by_name on users (lower(display_name), id);
create index users_who_administer on users (id) where active and 'admin' = any (roles);
create index users_in_finance on users (id) where active and 'finance' = any (roles);

create table acting_managers (
  id uuid primary key default gen_random_uuid(),
  manager_id uuid not null references users,
  acting_id uuid not null references users check (acting_id <> manager_id),
  start_date date not null,
  end_date date not null check (end_date >= start_date),
  constraint one_acting_manager_at_a_time
    exclude using gist (manager_id with =, daterange(start_date, end_date, '[]') with &&)
);
create index acting_managers_by_stand_in on acting_managers (acting_id, end_date);

-- Who decides for whom on a day. An acting manager takes the whole team but themselves, who stay with
-- their own manager. The planner inlines this, so it can be asked from either side.
create function reporting_lines(on_day date)
returns table (user_id uuid, manager_id uuid, acting_for_id uuid, user_name text, is_user_active boolean)
language sql stable as $$
  select person.id, person.manager_id, null::uuid, person.display_name, person.active
  from users manager
  left join (acting_managers acting join users stand_in on stand_in.id = acting.acting_id and stand_in.active)
    on acting.manager_id = manager.id and on_day between acting.start_date and acting.end_date
  join users person on person.manager_id = manager.id
  where manager.active and (acting.acting_id is null or acting.acting_id = person.id)
  union all
  select person.id, acting.acting_id, acting.manager_id, person.display_name, person.active
  from acting_managers acting
  join users stand_in on stand_in.id = acting.acting_id and stand_in.active
  join users person on person.manager_id = acting.manager_id and person.id <> acting.acting_id
  where on_day between acting.start_date and acting.end_date
$$;

create table sites (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  radius_m integer not null check (radius_m between 50 and 2000),
  active boolean not null default true,
  everyone boolean not null default false
);
create unique index sites_by_name on sites (lower(name));

create table site_assignments (
  user_id uuid not null references users,
  site_id uuid not null references sites,
  primary key (user_id, site_id)
);
create index site_assignments_by_site on site_assignments (site_id);

create table policy (
  only_row boolean primary key default true check (only_row),
  medical_annual_cap numeric(12, 2) not null default 0 check (medical_annual_cap >= 0),
  claim_max_per_item numeric(12, 2) not null default 0 check (claim_max_per_item >= 0),
  min_withdrawal numeric(12, 2) not null default 0 check (min_withdrawal >= 0),
  support_note text not null default ''
);
insert into policy default values;
