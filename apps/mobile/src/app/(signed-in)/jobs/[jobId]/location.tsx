export { JobLocationScreen as default } from '../../../../features/job-location/job-location-screen';
