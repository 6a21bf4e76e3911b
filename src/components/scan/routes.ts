import { PhotosScreen } from '../photos/PhotosScreen';
import { ScanScreen } from './ScanScreen';

export const scanTabs = { Scan: ScanScreen, Photos: PhotosScreen };
export const scanScreens = {};
