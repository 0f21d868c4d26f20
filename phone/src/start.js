// Runs once, as the first route loads, so that reading the device overlaps with loading the screens.
import { restoreSession, useSession } from './auth/session';
import { watchClock } from './device/clock';
import { canRunHere, prepareHost } from './device/host';
import { watchNetwork } from './device/network';

if (canRunHere) {
  prepareHost();
  watchClock();
  watchNetwork();
  restoreSession().catch((error) => useSession.setState({ startFailure: error.message }));
}
