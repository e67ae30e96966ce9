export { setModelScript } from './model-script';
