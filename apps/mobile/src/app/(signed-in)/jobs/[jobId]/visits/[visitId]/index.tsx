export { VisitDetailScreen as default } from '../../../../../../features/visits/visit-detail-screen';
