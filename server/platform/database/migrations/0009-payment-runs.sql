create table payment_runs (
  id uuid primary key,
  number integer not null generated always as identity,
  version integer not null default 1,
  created_at timestamptz(3) not null,
  created_by uuid not null references users,
  exported_at timestamptz(3),
  exported_by uuid references users,
  paid_at timestamptz(3),
  paid_by uuid references users,
  reference text,
  -- Stored at payment, so that a list of runs does not read all their transfers.
  paid_count integer,
  paid_total numeric(20, 2),
  check (num_nulls(paid_at, reference, paid_count, paid_total) in (0, 4))
);
create index payment_runs_by_time on payment_runs (created_at desc, id desc);

-- requests.payment_run_id is the hold, which ends with the payment. The row in `transfers` stays.
alter table requests
  add foreign key (payment_run_id) references payment_runs,
  add constraint held_until_paid
    check (payment_run_id is null or (paid_at is null and status in ('pending', 'approved')));

-- Where a request's money is sent, and in which run. Its key keeps a request out of a second run.
create table transfers (
  request_id uuid primary key references requests,
  run_id uuid references payment_runs,
  bank_last4 text check (bank_last4 is not null or run_id is null)
);
create index transfers_by_run on transfers (run_id);

-- Unlike a withdrawal, a medical request names no account. One that is paid outside a run keeps the
-- digits that were on file at that moment.
create function keep_account_paid_to() returns trigger language plpgsql as $$
begin
  insert into transfers (request_id, bank_last4)
  select new.id, bank_last4 from users where id = new.user_id
  on conflict do nothing;
  return null;
end
$$;
create trigger medical_paid after update of paid_at on requests for each row
  when (new.target_type = 'medical' and new.paid_at is not null)
  execute function keep_account_paid_to();

create index medical_unpaid on requests (submitted_at)
  where target_type = 'medical' and status = 'approved' and paid_at is null;

-- A month's export reads that month, however long the history is.
create index requests_by_payment on requests (paid_at) where paid_at is not null;
create index wallet_credits_by_time on wallet_credits (created_at);
create index overtime_approved_by_date on overtime_requests (date) where status = 'approved';
