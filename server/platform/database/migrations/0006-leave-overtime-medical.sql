create table leave_types (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  paid boolean not null,
  shown_on_home boolean not null default false
);
create unique index leave_types_by_name on leave_types (lower(name));
insert into leave_types (name, paid, shown_on_home)
values ('Annual', true, true), ('Sick', true, false), ('Unpaid', false, false);

-- Days used here are not stored: they are the leave_days of approved requests.
create table entitlements (
  user_id uuid not null references users,
  year integer not null,
  leave_type_id uuid not null references leave_types,
  entitled_days double precision not null default 0 check (entitled_days >= 0),
  -- Days taken before the company used Lanyard.
  taken_before_days double precision not null default 0 check (taken_before_days >= 0),
  carried_in_days double precision not null default 0 check (carried_in_days >= 0),
  carried_out_days double precision not null default 0 check (carried_out_days >= 0),
  -- The row exists only to hold days carried in: the year's own entitlement has yet to be set.
  only_carried boolean not null default false,
  primary key (user_id, year, leave_type_id)
);

create table holidays (
  date date primary key,
  name text not null
);

create table leave_requests (
  id uuid primary key,
  status request_status not null default 'pending',
  user_id uuid not null,
  leave_type_id uuid not null references leave_types,
  start_date date not null,
  end_date date not null check (end_date >= start_date),
  half_day boolean not null check (not half_day or start_date = end_date),
  days double precision not null check (days > 0),
  reason text not null,
  foreign key (id, status) references requests (id, status) on update cascade,
  constraint no_overlapping_leave
    exclude using gist (user_id with =, daterange(start_date, end_date, '[]') with &&)
    where (status in ('pending', 'approved'))
);
create index leave_requests_by_person on leave_requests (user_id, end_date);

-- The working days that a request was submitted with. A holiday added later changes none of them.
create table leave_days (
  request_id uuid not null references leave_requests,
  date date not null,
  days double precision not null check (days in (0.5, 1)),
  primary key (request_id, date)
);
create index leave_days_by_date on leave_days (date);

-- Always one row, whose granted_days is null until an entitlement is set. The planner inlines this.
create function leave_balance(of_person uuid, of_type uuid, of_year integer)
returns table (
  granted_days double precision,
  carried_in_days double precision,
  carried_out_days double precision,
  taken_before_days double precision,
  entitled_days double precision,
  used_days double precision,
  pending_days double precision,
  left_days double precision
)
language sql stable as $$
  select sums.*, entitled - used - pending
  from (
    select case when not own.only_carried then own.entitled_days end as granted,
      coalesce(own.carried_in_days, 0) as carried_in,
      coalesce(own.carried_out_days, 0) as carried_out,
      coalesce(own.taken_before_days, 0) as taken_before,
      coalesce(own.entitled_days + own.carried_in_days - own.carried_out_days, 0) as entitled,
      coalesce(own.taken_before_days, 0) + coalesce(asked.approved, 0) as used,
      coalesce(asked.pending, 0) as pending
    from (
      select sum(days) filter (where status = 'approved') as approved,
        sum(days) filter (where status = 'pending') as pending
      from (
        select status, case
          when extract(year from start_date) = extract(year from end_date) then days
          else (
            select sum(leave_days.days) from leave_days
            where request_id = leave_requests.id and extract(year from date) = of_year
          )
        end as days
        from leave_requests
        where user_id = of_person and leave_type_id = of_type
          and end_date >= make_date(of_year, 1, 1) and start_date <= make_date(of_year, 12, 31)
      ) charged
    ) asked
    left join entitlements own on (own.user_id, own.year, own.leave_type_id) = (of_person, of_year, of_type)
  ) sums
$$;

create table overtime_requests (
  id uuid primary key,
  status request_status not null default 'pending',
  user_id uuid not null,
  site_id uuid references sites,
  date date not null,
  start_time time not null,
  minutes integer not null check (minutes between 1 and 720),
  reason text not null,
  foreign key (id, status) references requests (id, status) on update cascade,
  constraint no_overlapping_overtime
    exclude using gist (
      user_id with =,
      tsrange(date + start_time, date + start_time + minutes * interval '1 minute') with &&
    )
    where (status in ('pending', 'approved'))
);
create unique index one_live_overtime_a_date on overtime_requests (user_id, date)
  where status in ('pending', 'approved');

create type patient_relation as enum ('self', 'spouse', 'child', 'parent');

create table medical_requests (
  id uuid primary key references requests,
  relation patient_relation not null,
  description text not null
);
