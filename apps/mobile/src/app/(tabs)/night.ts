export { NightScreen as default } from '../../features/night/night-screen';
