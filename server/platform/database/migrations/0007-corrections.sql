create table corrections (
  id uuid primary key,
  status request_status not null default 'pending',
  user_id uuid not null,
  -- The auto-closed record whose real end this proposes, or null for a missed day.
  attendance_id uuid references attendance,
  site_id uuid not null references sites,
  start_at timestamptz(3) not null,
  end_at timestamptz(3) not null check (end_at > start_at),
  reason text not null,
  foreign key (id, status) references requests (id, status) on update cascade,
  constraint no_overlapping_corrections
    exclude using gist (user_id with =, tstzrange(start_at, end_at) with &&)
    where (status in ('pending', 'approved'))
);
create index corrections_pending on corrections (user_id) where status = 'pending';

alter table attendance
  -- Set on a record that a correction made or changed, which is then not GPS-verified.
  add correction_id uuid references corrections,
  add original_clock_out_at timestamptz(3),
  -- An auto-closed or mocked record is unreviewed until this is set.
  add reviewed_at timestamptz(3),
  add reviewed_by uuid references users,
  add constraint only_a_correction_lacks_a_position
    check (correction_id is not null or num_nulls(clock_in_lat, clock_in_lng, accuracy_m, distance_m) = 0);
create index attendance_unreviewed on attendance (user_id, clock_in_at desc, id desc)
  where (auto_closed or mocked) and reviewed_at is null;
