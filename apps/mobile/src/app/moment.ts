export { MomentScreen as default } from '../features/moment/moment-screen';
