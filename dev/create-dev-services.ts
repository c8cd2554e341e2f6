import { Platform } from 'react-native';

import type { AppServices } from '@/services/app-services';
import { createDeviceServices } from '@/services/device/create-device-services';
import type { ImagePicker, ImageSource } from '@/services/image-picker';

import { createBrowserServices } from './browser/create-browser-services';
import { FakeFilmLookup } from './fake-film-lookup';
import { openDevConnection } from './open-dev-connection';
import type { Switches } from './switches';

const DENIED_SOURCES: Record<Switches['permission'], ImageSource[]> = {
  system: [],
  denied: ['library', 'camera'],
  'camera-denied': ['camera'],
};

function denyPermissions(imagePicker: ImagePicker, deniedSources: ImageSource[]): ImagePicker {
  return {
    ...imagePicker,
    getPermission: async (source) =>
      deniedSources.includes(source) ? 'denied' : imagePicker.getPermission(source),
    requestPermission: async (source) =>
      !deniedSources.includes(source) && imagePicker.requestPermission(source),
  };
}

const offlineConnectivity: AppServices['connectivity'] = {
  subscribe: (listener) => {
    listener(false);
    return () => undefined;
  },
};

function getNotebookName({ notebook, scale, seed }: Switches): string {
  return notebook === 'generated' ? `dev-generated-${scale}-${seed}` : `dev-${notebook}`;
}

/** The device's services, with a separate notebook and the stand-ins that `switches` select. */
export function createDevServices(switches: Switches): AppServices {
  const notebookName = getNotebookName(switches);
  const services: AppServices = {
    ...createDeviceServices(notebookName),
    ...(Platform.OS === 'web' && createBrowserServices(notebookName)),
  };
  return {
    ...services,
    connectivity: switches.network === 'offline' ? offlineConnectivity : services.connectivity,
    filmLookup: new FakeFilmLookup(switches.lookup),
    imagePicker: denyPermissions(services.imagePicker, DENIED_SOURCES[switches.permission]),
    openSqlConnection: () => openDevConnection(services, switches),
  };
}
