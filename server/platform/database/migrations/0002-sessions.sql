create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  token_hash bytea not null unique,
  suspended boolean not null default false,
  created_at timestamptz(3) not null,
  last_used_at timestamptz(3) not null
);
create index sessions_by_user on sessions (user_id);

create table sign_in_attempts (
  id uuid primary key default gen_random_uuid(),
  nonce text not null,
  created_at timestamptz(3) not null
);

-- A code that has been sent. It opens a new session or, with session_id, confirms that one again.
create table challenges (
  id uuid primary key,
  user_id uuid not null references users,
  session_id uuid references sessions on delete cascade,
  auth_subject text,
  email text not null,
  phone text not null,
  code_hash bytea not null,
  sent_at timestamptz(3) not null,
  created_at timestamptz(3) not null
);
create index challenges_by_session on challenges (session_id);

create table code_sends (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  challenge_id uuid not null,
  sent_at timestamptz(3) not null
);
create index code_sends_by_person on code_sends (user_id, sent_at);

create table idempotency_keys (
  user_id uuid not null,
  key text not null,
  path text not null,
  answer text not null,
  created_at timestamptz(3) not null,
  primary key (user_id, key, path)
);

-- A row stands while the last attempt on that channel failed.
create type delivery_channel as enum ('mail', 'sms');
create table delivery_faults (
  channel delivery_channel primary key,
  reason text not null,
  at timestamptz(3) not null
);
