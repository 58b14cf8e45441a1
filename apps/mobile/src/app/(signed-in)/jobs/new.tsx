export { JobSetupScreen as default } from '../../../features/jobs/job-setup-screen';
