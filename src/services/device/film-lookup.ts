import axios from 'axios';

import { LOOKUP_TIMEOUT_MS, type FilmLookup } from '../film-lookup';

/** No film-data provider is configured. To add one, implement `search` and set `isAvailable`. */
export const filmLookup: FilmLookup = {
  isAvailable: false,

  search: async () => {
    throw new Error('FilmLookup.search requires a film-data provider, and none is configured');
  },

  posterBytes: async (url) => {
    const response = await axios.get<ArrayBuffer>(url, {
      responseType: 'arraybuffer',
      timeout: LOOKUP_TIMEOUT_MS,
      // React Native stores and sends cookies unless this is false.
      withCredentials: false,
    });
    return new Uint8Array(response.data);
  },
};
