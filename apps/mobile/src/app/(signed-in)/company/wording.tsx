export { WordingScreen as default } from '../../../features/signatures/wording-screen';
