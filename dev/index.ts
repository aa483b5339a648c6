import { browserDeviceServices } from './preview/browserDeviceServices';
import { registerPreview } from './preview/registerPreview';

// The stored URL lets one exported bundle serve any test server.
const apiUrl: unknown = localStorage.getItem('preview.apiUrl') ?? process.env.EXPO_PUBLIC_API_URL;
if (typeof apiUrl !== 'string') {
  throw new Error('Neither EXPO_PUBLIC_API_URL nor localStorage["preview.apiUrl"] is set. Run npm run dev.');
}

registerPreview({ apiUrl, deviceServices: browserDeviceServices });
