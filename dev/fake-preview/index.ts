import { addSampleData } from '../fake-api/addSampleData';
import { FakeApi } from '../fake-api/FakeApi';
import { SIGN_IN_CODE } from '../fake-api/rules/accounts';
import { browserDeviceServices } from '../preview/browserDeviceServices';
import { registerPreview } from '../preview/registerPreview';

const api = new FakeApi();
addSampleData(api);
// A reload resets the fake, so an earlier session and its drafts would refer to nothing.
localStorage.clear();
console.info(`Sign in as participant@, provider@ or both@example.com with the code ${SIGN_IN_CODE}.`);

registerPreview({
  apiUrl: location.origin,
  httpAdapter: api.network.adapter,
  deviceServices: {
    ...browserDeviceServices,
    // The fake has no health route to probe, and is always reachable.
    connectivity: { subscribe: () => () => undefined },
  },
});
