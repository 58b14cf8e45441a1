export { CompanyExportScreen as default } from '../../../features/company-export/company-export-screen';
