create type lead_stage as enum ('new', 'contacted', 'proposal', 'won', 'lost');

create table leads (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references users,
  company text not null,
  contact_name text not null,
  phone text,
  email text,
  stage lead_stage not null default 'new',
  est_value numeric(12, 2) check (est_value >= 0),
  notes text not null default '',
  updated_at timestamptz(3) not null,
  -- The rules in core work these out, so that no match depends on the database's locale.
  company_key text,
  phone_key text,
  email_key text,
  search_text text not null default '',
  unique (id, owner_id)
);
create index leads_by_stage on leads (owner_id, stage, updated_at desc, id desc);
create index leads_by_owner on leads (owner_id, updated_at desc, id desc);
create index leads_by_company on leads (company_key, owner_id);
create index leads_by_phone on leads (phone_key, owner_id) where phone_key is not null;
create index leads_by_email on leads (email_key, owner_id) where email_key is not null;

create table meetings (
  id uuid primary key default gen_random_uuid(),
  lead_id uuid not null,
  owner_id uuid not null,
  title text not null,
  start_at timestamptz(3) not null,
  duration_min integer not null check (duration_min between 1 and 1440),
  location text,
  device_event_id text,
  foreign key (lead_id, owner_id) references leads (id, owner_id) on update cascade on delete cascade
);
create index meetings_by_lead on meetings (lead_id, start_at, id);
create index meetings_by_owner on meetings (owner_id, start_at, id);

-- Running totals, so that the head of a pipeline is five rows however many leads stand under it.
create table lead_totals (
  owner_id uuid not null references users,
  stage lead_stage not null,
  count integer not null,
  total numeric(20, 2) not null,
  primary key (owner_id, stage)
);

-- Adds the rows in "changed" to the totals, or with an argument of -1 takes them away.
create function tally_leads() returns trigger
language plpgsql as $$
declare
  direction integer := tg_argv[0];
begin
  insert into lead_totals as totals (owner_id, stage, count, total)
  select owner_id, stage, direction * count(*), direction * coalesce(sum(est_value), 0)
  from changed
  group by owner_id, stage
  on conflict (owner_id, stage) do update
  set count = totals.count + excluded.count, total = totals.total + excluded.total;
  return null;
end
$$;

create trigger tally_added after insert on leads
  referencing new table as changed execute function tally_leads('1');
create trigger tally_as_they_were after update on leads
  referencing old table as changed execute function tally_leads('-1');
create trigger tally_as_they_are after update on leads
  referencing new table as changed execute function tally_leads('1');
create trigger tally_deleted after delete on leads
  referencing old table as changed execute function tally_leads('-1');
