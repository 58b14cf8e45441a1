export { GatewayScreen as default } from '../../../../features/alerts/gateway-screen';
