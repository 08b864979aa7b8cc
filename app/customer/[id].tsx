export { CustomerScreen as default } from '../../src/customer/CustomerScreen';
