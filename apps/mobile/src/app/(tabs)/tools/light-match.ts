export { LightMatchScreen as default } from '../../../features/light-match/light-match-screen';
