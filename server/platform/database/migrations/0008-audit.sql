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

create function refuse_audit_change() returns trigger language plpgsql as $$
begin
  raise exception 'The audit log is append-only';
end
$$;
create trigger audit_log_is_append_only before update or delete or truncate on audit_log
  for each statement execute function refuse_audit_change();
