export { ClaimScreen as default } from '../../../../features/jobs/claim-screen';
