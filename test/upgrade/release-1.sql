-- A company as release 1 stores it, on Monday 1 February 2027 at 09:00 in Singapore.
-- Frozen: when a later migration fails on this data, fix the migration.

set time zone 'Asia/Singapore';

-- The same function as `getId` in fixture.ts.
create function pg_temp.id(name text) returns uuid language sql return md5(name)::uuid;

insert into users (id, auth_subject, email, display_name, phone, roles, manager_id, bank_last4, employee_no, active, locked_until, created_at) values
  (pg_temp.id('admin'), 'tenant/admin', 'admin@example.com', 'Office Admin', '+6581230001', '{staff,admin}', null, null, null, true, null, '2027-01-04'),
  (pg_temp.id('manager'), 'tenant/manager', 'manager@example.com', 'Line Manager', '+6581230002', '{staff,approver}', null, '2222', 'E002', true, null, '2027-01-04'),
  (pg_temp.id('finance'), 'tenant/finance', 'finance@example.com', 'Finance Officer', '+6581230003', '{staff,approver,finance}', null, '3333', 'E003', true, null, '2027-01-04'),
  (pg_temp.id('worker'), 'tenant/worker', 'worker@example.com', 'Site Worker', '+6581230004', '{staff}', pg_temp.id('manager'), '0042', 'E004', true, null, '2027-01-04'),
  (pg_temp.id('leaver'), null, 'leaver@example.com', 'Former Worker', null, '{staff}', null, null, null, false, '2027-02-01 09:10', '2027-01-04');

insert into acting_managers (id, manager_id, acting_id, start_date, end_date) values
  (pg_temp.id('acting term'), pg_temp.id('manager'), pg_temp.id('finance'), '2027-03-01', '2027-03-05');

insert into sites (id, name, lat, lng, radius_m) values (pg_temp.id('site'), 'North Yard', 1.3, 103.8, 200);
insert into site_assignments (user_id, site_id) values (pg_temp.id('worker'), pg_temp.id('site'));
update policy set medical_annual_cap = 2000, claim_max_per_item = 999.99, min_withdrawal = 10, support_note = 'Call extension 12';

insert into sessions (user_id, token_hash, created_at, last_used_at)
select pg_temp.id(name), sha256(convert_to(name || '-token', 'UTF8')), '2027-02-01 08:00', '2027-02-01 08:59'
from unnest('{admin,manager,finance,worker}'::text[]) name;

insert into sign_in_attempts (id, nonce, created_at) values (pg_temp.id('attempt'), 'stored-nonce', '2027-02-01 08:59');

-- code_hash is the HMAC of the code 123456 under SECRET_KEY in fixture.ts.
insert into challenges (id, user_id, auth_subject, email, phone, code_hash, sent_at, created_at) values
  (pg_temp.id('challenge'), pg_temp.id('worker'), 'tenant/worker', 'worker@example.com', '+6581230004', '\x4cfa4537385b9c59b4732a1c8cc8f874c97c3222f99017c57be72d542a2475aa', '2027-02-01 08:59:30', '2027-02-01 08:59:30');
insert into code_sends (user_id, challenge_id, sent_at) values (pg_temp.id('worker'), pg_temp.id('challenge'), '2027-02-01 08:59:30');

insert into idempotency_keys (user_id, key, path, answer, created_at) values
  (pg_temp.id('admin'), 'stored-key', '/api/admin/holidays', '{"date":"2027-08-09","name":"National Day"}', '2027-02-01 08:30');
insert into delivery_faults (channel, reason, at) values ('mail', 'Try later', '2027-02-01 08:45');
insert into digest_days (day) values ('2027-02-01');

insert into photos (id, owner_id, storage_key, width, height, hash, taken_at, attached) values
  (pg_temp.id('receipt'), pg_temp.id('worker'), '2027-01/receipt', 600, 800, sha256('receipt'), '2027-01-11 09:00', true),
  (pg_temp.id('document'), pg_temp.id('worker'), '2027-01/document', 600, 800, sha256('document'), '2027-01-14 09:00', true);

insert into payment_runs (id, version, created_at, created_by, exported_at, exported_by, paid_at, paid_by, reference, paid_count, paid_total) values
  (pg_temp.id('paid run'), 2, '2027-01-20 09:00', pg_temp.id('finance'), '2027-01-20 09:30', pg_temp.id('finance'), '2027-01-20 10:00', pg_temp.id('finance'), 'GIRO 0120', 1, 70.10),
  (pg_temp.id('open run'), 1, '2027-01-29 09:00', pg_temp.id('finance'), null, null, null, null, null, null, null);

insert into requests (id, target_type, user_id, status, version, amount, photo_ids, created_at, submitted_at, decided_at, decided_by, paid_at, payment_run_id, hidden) values
  (pg_temp.id('draft claim'), 'claim', pg_temp.id('worker'), 'draft', 1, null, '{}', '2027-01-09 09:00', null, null, null, null, null, false),
  (pg_temp.id('deleted claim'), 'claim', pg_temp.id('worker'), 'draft', 3, 5, '{}', '2027-01-10 09:00', '2027-01-10 09:00', null, null, null, null, true),
  (pg_temp.id('claim'), 'claim', pg_temp.id('worker'), 'approved', 3, 120.55, array[pg_temp.id('receipt')], '2027-01-11 09:00', '2027-01-11 09:00', '2027-01-11 10:00', pg_temp.id('manager'), null, null, false),
  (pg_temp.id('withdrawal'), 'withdrawal', pg_temp.id('worker'), 'paid', 2, 70.10, '{}', '2027-01-12 09:00', '2027-01-12 09:00', '2027-01-20 10:00', pg_temp.id('finance'), '2027-01-20 10:00', null, false),
  (pg_temp.id('medical'), 'medical', pg_temp.id('worker'), 'approved', 2, 300, array[pg_temp.id('document')], '2027-01-14 09:00', '2027-01-14 09:00', '2027-01-14 10:00', pg_temp.id('manager'), null, pg_temp.id('open run'), false),
  (pg_temp.id('leave'), 'leave', pg_temp.id('worker'), 'approved', 2, null, '{}', '2027-01-15 09:00', '2027-01-15 09:00', '2027-01-15 10:00', pg_temp.id('manager'), null, null, false),
  (pg_temp.id('correction'), 'correction', pg_temp.id('worker'), 'approved', 2, null, '{}', '2027-01-19 09:00', '2027-01-19 09:00', '2027-01-19 10:00', pg_temp.id('manager'), null, null, false),
  (pg_temp.id('overtime'), 'overtime', pg_temp.id('worker'), 'pending', 1, null, '{}', '2027-01-29 09:00', '2027-01-29 09:00', null, null, null, null, false);

insert into submitted_photos (photo_id, request_id) values
  (pg_temp.id('receipt'), pg_temp.id('claim')),
  (pg_temp.id('document'), pg_temp.id('medical'));

insert into approval_actions (target_id, version, actor_id, action, comment, facts, at) values
  (pg_temp.id('deleted claim'), 2, pg_temp.id('worker'), 'submit', null, '[]', '2027-01-10 09:00'),
  (pg_temp.id('deleted claim'), 3, pg_temp.id('worker'), 'withdraw', null, null, '2027-01-10 10:00'),
  (pg_temp.id('claim'), 2, pg_temp.id('worker'), 'submit', null, '[{"topic": "money", "label": "Amount", "value": "SGD 120.55"}]', '2027-01-11 09:00'),
  (pg_temp.id('claim'), 3, pg_temp.id('manager'), 'approve', 'Agreed', null, '2027-01-11 10:00'),
  (pg_temp.id('withdrawal'), 1, pg_temp.id('worker'), 'submit', null, '[]', '2027-01-12 09:00'),
  (pg_temp.id('withdrawal'), 2, pg_temp.id('finance'), 'pay', 'GIRO 0120', null, '2027-01-20 10:00'),
  (pg_temp.id('medical'), 1, pg_temp.id('worker'), 'submit', null, '[]', '2027-01-14 09:00'),
  (pg_temp.id('medical'), 2, pg_temp.id('manager'), 'approve', null, null, '2027-01-14 10:00'),
  (pg_temp.id('leave'), 1, pg_temp.id('worker'), 'submit', null, '[]', '2027-01-15 09:00'),
  (pg_temp.id('leave'), 2, pg_temp.id('manager'), 'approve', null, null, '2027-01-15 10:00'),
  (pg_temp.id('correction'), 1, pg_temp.id('worker'), 'submit', null, '[]', '2027-01-19 09:00'),
  (pg_temp.id('correction'), 2, pg_temp.id('manager'), 'approve', null, null, '2027-01-19 10:00'),
  (pg_temp.id('overtime'), 1, pg_temp.id('worker'), 'submit', null, '[]', '2027-01-29 09:00');

insert into claims (id, user_id, category, currency, expense_date, description, lat, lng, accuracy_m, mocked, from_browser) values
  (pg_temp.id('draft claim'), pg_temp.id('worker'), null, 'SGD', null, 'Unfinished', null, null, null, false, false),
  (pg_temp.id('deleted claim'), pg_temp.id('worker'), 'other', 'SGD', '2027-01-10', '', 1.3, 103.8, 20, false, false),
  (pg_temp.id('claim'), pg_temp.id('worker'), 'meals', 'SGD', '2027-01-08', 'Café lunch, 午餐', 1.3001, 103.8002, 12.5, true, true);
insert into wallet_credits (source_claim_id, user_id, amount, created_at) values (pg_temp.id('claim'), pg_temp.id('worker'), 120.55, '2027-01-11 10:00');
insert into withdrawals (id, bank_last4) values (pg_temp.id('withdrawal'), '0007');
insert into medical_requests (id, relation, description) values (pg_temp.id('medical'), 'child', 'Appendix operation');
insert into transfers (request_id, run_id, bank_last4) values
  (pg_temp.id('withdrawal'), pg_temp.id('paid run'), '0007'),
  (pg_temp.id('medical'), pg_temp.id('open run'), '0042');

insert into leave_types (id, name, paid) values (pg_temp.id('leave type'), 'Study', true);
insert into entitlements (user_id, year, leave_type_id, entitled_days, taken_before_days, carried_in_days, carried_out_days) values
  (pg_temp.id('worker'), 2027, pg_temp.id('leave type'), 14, 1.5, 3, 0.5);
insert into holidays (date, name) values ('2027-08-09', 'National Day');
insert into leave_requests (id, status, user_id, leave_type_id, start_date, end_date, half_day, days, reason) values
  (pg_temp.id('leave'), 'approved', pg_temp.id('worker'), pg_temp.id('leave type'), '2027-12-31', '2028-01-03', false, 2, 'Examination');
insert into leave_days (request_id, date, days) values (pg_temp.id('leave'), '2027-12-31', 1), (pg_temp.id('leave'), '2028-01-03', 1);

insert into overtime_requests (id, status, user_id, site_id, date, start_time, minutes, reason) values
  (pg_temp.id('overtime'), 'pending', pg_temp.id('worker'), pg_temp.id('site'), '2027-01-28', '22:00', 210, 'Concrete pour');

insert into attendance (id, user_id, site_id, clock_in_at, clock_in_lat, clock_in_lng, accuracy_m, distance_m, clock_out_at, auto_closed) values
  (pg_temp.id('corrected attendance'), pg_temp.id('worker'), pg_temp.id('site'), '2027-01-18 08:00', 1.3004, 103.8, 20, 44.5, '2027-01-19 00:00', true),
  (pg_temp.id('open attendance'), pg_temp.id('worker'), pg_temp.id('site'), '2027-02-01 08:00', 1.3, 103.8, 20, 0, null, false);
insert into corrections (id, status, user_id, attendance_id, site_id, start_at, end_at, reason) values
  (pg_temp.id('correction'), 'approved', pg_temp.id('worker'), pg_temp.id('corrected attendance'), pg_temp.id('site'), '2027-01-18 08:00', '2027-01-18 17:00', 'Battery ran out');
update attendance
set correction_id = pg_temp.id('correction'), original_clock_out_at = clock_out_at, clock_out_at = '2027-01-18 17:00',
  reviewed_at = '2027-01-19 10:00', reviewed_by = pg_temp.id('manager')
where id = pg_temp.id('corrected attendance');

insert into audit_log (id, at, actor_id, subject_id, subject, field, was, became) values
  (pg_temp.id('audit entry'), '2027-01-25 09:00', pg_temp.id('admin'), pg_temp.id('worker'), 'Site Worker', 'bank', '0007', '0042');

-- A trigger on leads fills lead_totals.
insert into leads (id, owner_id, company, contact_name, phone, email, stage, est_value, notes, updated_at, company_key, phone_key, email_key, search_text) values
  (pg_temp.id('lead'), pg_temp.id('worker'), 'Harbour Cranes', 'Head Buyer', '+65 6123 4567', 'buyer@example.com', 'proposal', 45000.5, 'Two units', '2027-01-26 09:00',
    'harbourcranes', '61234567', 'buyer@example.com', E'harbour cranes\nhead buyer\nbuyer@example.com\n+65 6123 4567\n6561234567\ntwo units');
insert into meetings (id, lead_id, owner_id, title, start_at, duration_min, location, device_event_id) values
  (pg_temp.id('meeting'), pg_temp.id('lead'), pg_temp.id('worker'), 'Site walk', '2027-02-02 10:00', 45, 'Gate 3', 'event-17');

select graphile_worker.add_job('announce', json_build_object('targetId', pg_temp.id('overtime'), 'version', 1));
select graphile_worker.add_job('tell_of_auto_close', json_build_object('id', pg_temp.id('corrected attendance')));
select graphile_worker.add_job('send_letter', '{"to": "worker@example.com", "subject": "Queued before the upgrade", "paragraphs": ["Text"]}');
