export { SyncIssuesScreen as default } from '../../../features/sync-issues/sync-issues-screen';
