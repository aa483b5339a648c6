export { exportPreview as default } from './exportPreview';
