export { CompanyDetailsScreen as default } from '../../../features/company/company-details-screen';
