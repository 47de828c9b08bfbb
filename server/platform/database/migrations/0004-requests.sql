create table photos (
  id uuid primary key,
  owner_id uuid not null references users,
  storage_key text not null,
  width integer not null,
  height integer not null,
  -- SHA-256 of the stored image, which has no tags or name to tell two copies apart.
  hash bytea not null,
  taken_at timestamptz(3) not null,
  attached boolean not null default false
);
create index photos_by_hash on photos (hash) include (id);
create index photos_never_attached on photos (taken_at) where not attached;

create type request_status as enum ('draft', 'pending', 'approved', 'rejected', 'cancelled', 'paid');

-- What every kind of request has. Each kind keeps its own fields in a table of its own, under the same id.
create table requests (
  id uuid primary key,
  target_type text not null,
  user_id uuid not null references users,
  status request_status not null,
  version integer not null default 1,
  amount numeric(12, 2) check (amount > 0 or status = 'draft'),
  photo_ids uuid[] not null default '{}',
  created_at timestamptz(3) not null,
  submitted_at timestamptz(3) check (submitted_at is not null or status = 'draft'),
  decided_at timestamptz(3),
  decided_by uuid references users check (decided_by <> user_id),
  paid_at timestamptz(3),
  payment_run_id uuid,
  hidden boolean not null default false check (not hidden or status = 'draft'),
  -- Lets a kind whose constraint needs the status carry a copy that follows by itself.
  unique (id, status)
);
create index requests_by_person on requests (user_id, created_at desc, id desc);
create index requests_by_person_and_type on requests (user_id, target_type, created_at desc, id desc);
create index requests_by_person_and_status on requests (user_id, status, created_at desc, id desc);
create index requests_pending on requests (target_type, submitted_at, id) where status = 'pending';
create index requests_pending_by_person on requests (user_id) include (target_type, submitted_at, id)
  where status = 'pending';
create index requests_by_decider on requests (decided_by, decided_at desc, id desc) where decided_by is not null;
create index requests_by_decider_and_type on requests (decided_by, target_type, decided_at desc, id desc)
  where decided_by is not null;

-- Every photo that a submission has shown, which is what lets an approver open it.
create table submitted_photos (
  photo_id uuid not null references photos,
  request_id uuid not null references requests,
  primary key (photo_id, request_id)
);
-- For the foreign key check when a draft is deleted.
create index submitted_photos_by_request on submitted_photos (request_id);

create type timeline_action as enum ('submit', 'approve', 'reject', 'withdraw', 'pay');

create table approval_actions (
  id uuid not null default gen_random_uuid(),
  target_id uuid not null references requests,
  -- The version that the action gave the request, which orders the timeline.
  version integer not null,
  actor_id uuid not null references users,
  acting_for_id uuid references users,
  action timeline_action not null,
  comment text,
  facts jsonb,
  at timestamptz(3) not null,
  primary key (target_id, version)
);
