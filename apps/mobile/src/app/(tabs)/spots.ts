export { SpotsScreen as default } from '../../features/spots/spots-screen';
