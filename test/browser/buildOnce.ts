import { buildProduct } from '../buildProduct';
import { BUILD_FOLDER } from './buildFolder';

export default () => buildProduct(BUILD_FOLDER);
