import { exportApp } from './exportApp';

exportApp(['android', 'ios'], 'build/phones');
