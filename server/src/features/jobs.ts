import type { Job } from "#server/jobs/job";
import { purgeAccountJob } from "./account/deletion";
import { forgetExpiredJob } from "./auth/jobs";
import { mailEnquiryJob } from "./enquiries/service";
import { PROCESSING_JOBS } from "./publishing/processing";
import { removeFilesJob, sweepUploadsJob } from "./publishing/removal";
import { mailReportJob } from "./reports/service";
import { revokeAppleTokenJob } from "./social/revocation";

export const JOBS: readonly Job[] = [
  ...Object.values(PROCESSING_JOBS),
  removeFilesJob,
  sweepUploadsJob,
  mailEnquiryJob,
  mailReportJob,
  purgeAccountJob,
  revokeAppleTokenJob,
  forgetExpiredJob,
];
