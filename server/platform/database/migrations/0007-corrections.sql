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
  foreign key (id, status) references requests (id, status) on update cascade
);

alter table attendance
  -- Set on a record that a correction made or changed, which is then not GPS-verified.
  add correction_id uuid references corrections,
  add original_clock_out_at timestamptz(3),
  -- An auto-closed or mocked record is unreviewed until this is set.
  add reviewed_at timestamptz(3),
  add reviewed_by uuid references users;
