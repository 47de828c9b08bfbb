create type claim_category as enum ('travel', 'meals', 'lodging', 'materials', 'other');

create table claims (
  id uuid primary key references requests on delete cascade,
  user_id uuid not null,
  category claim_category,
  currency text not null,
  expense_date date,
  description text not null,
  lat double precision,
  lng double precision,
  accuracy_m double precision,
  mocked boolean not null default false,
  from_browser boolean not null default false
);
create index claims_by_expense_date on claims (user_id, expense_date);

create table wallet_credits (
  source_claim_id uuid primary key references claims,
  user_id uuid not null references users,
  amount numeric(12, 2) not null check (amount > 0),
  created_at timestamptz(3) not null
);
create index wallet_credits_by_person on wallet_credits (user_id, created_at desc, source_claim_id desc) include (amount);

create table withdrawals (
  id uuid primary key references requests,
  bank_last4 text not null
);
