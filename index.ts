import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/app';
import { createDeviceServices } from '@/services/device/create-device-services';

// The name is the database file's and the image directory's: changing it would hide users' data.
const services = createDeviceServices('notebook');

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
