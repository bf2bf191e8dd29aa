export { ImportScreen as default } from '../features/spots/import/import-screen';
