export { ViewpointScreen as default } from '../../../features/placement/viewpoint/viewpoint-screen';
