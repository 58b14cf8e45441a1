export { SignScreen as default } from '../../../../../features/signatures/sign-screen';
