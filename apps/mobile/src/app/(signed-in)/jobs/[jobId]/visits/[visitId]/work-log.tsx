export { VisitNotesScreen as default } from '../../../../../../features/work-log/visit-notes-screen';
