import type { Job } from '../../platform/jobs';
import { announce } from './announce';
import { morningDigest } from './digest';

export const requestJobs: Job[] = [announce, morningDigest];
