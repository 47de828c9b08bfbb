-- The days whose digests have been queued. Only the server that adds a day's row sends them.
create table digest_days (
  day date primary key
);
