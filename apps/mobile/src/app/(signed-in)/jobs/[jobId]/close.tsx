export { CloseJobScreen as default } from '../../../../features/close-job/close-job-screen';
