export { SignaturesScreen as default } from '../../../../../features/signatures/signatures-screen';
