import './portOffset';
import { serverEnvironment } from '../../dev/stack/local';

Object.assign(process.env, serverEnvironment);
