import { defineJob, type Job } from '../../platform/jobs';
import { closeOverdue } from './queries';

export const autoClose = defineJob({
  name: 'auto_close',
  every: '* * * * *',
  run: async ({ db, now }) => void (await closeOverdue(db, { now })),
});

export const attendanceJobs: Job[] = [autoClose];
