import '@expo/metro-runtime';
import './browser/covered-screens.css';
import './browser/multiline-input.css';

import { registerRootComponent } from 'expo';

import { App } from '@/app';

import { createDevServices } from './create-dev-services';
import { readSwitches } from './switches';

const services = createDevServices(readSwitches());

registerRootComponent(() => <App services={services} />);
