export { VisitEntryScreen as default } from '../../../../features/visit-entry/visit-entry-screen';
