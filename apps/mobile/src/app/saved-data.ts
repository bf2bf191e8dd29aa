export { SavedDataScreen as default } from '../features/settings/saved-data-screen';
