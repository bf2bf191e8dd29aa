export { HorizonScanScreen as default } from '../features/horizon-scan/horizon-scan-screen';
