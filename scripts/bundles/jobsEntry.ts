import type { Job, JobOutcome } from '../../src/services/jobs/jobTypes';
import { runJob } from '../../src/services/jobs/runJob';
import { NO_OP_CONTROL } from '../../src/services/solver/jobControl';

export default function runJobs(jobs: Job[]): JobOutcome[] {
  return jobs.map(job => runJob(job, NO_OP_CONTROL));
}
