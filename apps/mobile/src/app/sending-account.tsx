export { SendingAccountScreen as default } from '../features/submission/account/SendingAccountScreen'
