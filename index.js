import './global.css';

import { registerApp } from './src/app/registerApp';
import { createDeviceServices, getProductionApiUrl } from './src/services';

registerApp(createDeviceServices(getProductionApiUrl()));
