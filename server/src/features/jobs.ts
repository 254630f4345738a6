import type { Job } from "#server/jobs/job";
import { forgetExpiredJob } from "./auth/jobs";
import { PROCESSING_JOBS } from "./publishing/processing";
import { removeFilesJob, sweepUploadsJob } from "./publishing/removal";

export const JOBS: readonly Job[] = [
  ...Object.values(PROCESSING_JOBS),
  removeFilesJob,
  sweepUploadsJob,
  forgetExpiredJob,
];
