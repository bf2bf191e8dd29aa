export { SpotScreen as default } from '../features/spots/detail/spot-screen';
