create table audit_log (
  id uuid primary key,
  at timestamptz(3) not null,
  -- Null for a command that an operator ran.
  actor_id uuid references users,
  subject_id uuid,
  subject text not null,
  field text not null,
  was text,
  became text
);
create index audit_log_by_time on audit_log (at desc, id desc);
create index audit_log_by_subject on audit_log (subject_id, at desc);
