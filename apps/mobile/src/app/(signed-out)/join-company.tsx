export { JoinCompanyScreen as default } from '../../features/auth/join-company-screen';
