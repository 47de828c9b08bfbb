import type { Job } from '../../platform/jobs';
import { announce } from './announce';

export const requestJobs: Job[] = [announce];
