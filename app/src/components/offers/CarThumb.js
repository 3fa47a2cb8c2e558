export { CarArt as CarThumb } from '../ride/CarArt';
