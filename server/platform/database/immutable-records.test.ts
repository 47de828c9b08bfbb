import { test } from '@lanyard/test/server/fixtures';
import { fundWallet } from '@lanyard/test/server/steps';
import { sql } from 'kysely';
import { expect } from 'vitest';

test.for([
  'delete from requests',
  'truncate requests cascade',
  'update requests set amount = 1',
  'delete from claims',
  'delete from wallet_credits',
  'delete from leave_requests',
  'delete from attendance',
  'delete from approval_actions',
  "update approval_actions set comment = 'other'",
])('the database rejects: %s', async (statement, { company, team }) => {
  await fundWallet(team, '50');
  await expect(sql.raw(statement).execute(company.db)).rejects.toThrow('retained for audit');
});
