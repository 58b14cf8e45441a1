export { CreateCompanyScreen as default } from '../../features/auth/create-company-screen';
