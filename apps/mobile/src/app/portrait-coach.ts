export { PortraitCoachScreen as default } from '../features/portrait-coach/portrait-coach-screen';
