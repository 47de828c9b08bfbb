create function reject_modification() returns trigger language plpgsql as $$
begin
  raise exception '% on table % is not allowed: its rows are retained for audit', tg_op, tg_table_name;
end $$;

create trigger reject_delete before delete on requests
  for each row when (old.submitted_at is not null) execute function reject_modification();

create trigger reject_update before update of user_id, amount, photo_ids, submitted_at on requests
  for each row when (old.status <> 'draft' or (old.submitted_at is not null and new.submitted_at is null))
  execute function reject_modification();

-- Only the foreign key cascade from `requests` may delete a claim. It runs at trigger depth 1.
create trigger reject_delete before delete on claims
  for each row when (pg_trigger_depth() = 0) execute function reject_modification();

do $$
declare
  table_name text;
begin
  foreach table_name in array '{approval_actions,audit_log,wallet_credits,submitted_photos,withdrawals,medical_requests,leave_days}'::text[] loop
    execute format(
      'create trigger append_only before update or delete or truncate on %I execute function reject_modification()', table_name);
  end loop;
  foreach table_name in array '{attendance,corrections,leave_requests,overtime_requests}'::text[] loop
    execute format(
      'create trigger reject_delete before delete or truncate on %I execute function reject_modification()', table_name);
  end loop;
end $$;
