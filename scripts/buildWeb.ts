import { exportApp } from './exportApp';

exportApp(['web'], 'dist');
