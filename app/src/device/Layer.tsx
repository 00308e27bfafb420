export { ModalLayer as Layer } from './ModalLayer.tsx';
