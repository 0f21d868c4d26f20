// Runs once, as the first route loads, so that reading the device overlaps with loading the screens.
import { Platform } from 'react-native';
import { restoreSession, useSession } from './auth/session';
import { loadIcons } from './components/ui/Icon';
import { watchClock } from './device/clock';
import { canRunHere, prepareHost } from './device/host';
import { watchNetwork } from './device/network';

// Without the font the app still works, with blank icons.
const icons = loadIcons().catch(() => {});

if (canRunHere) {
  prepareHost();
  watchClock();
  watchNetwork();
  // A browser redraws text when its font arrives. A phone needs the font first.
  Promise.all([restoreSession(), Platform.OS !== 'web' && icons]).then(
    () => useSession.setState({ isRestored: true }),
    (error) => useSession.setState({ startFailure: error.message }),
  );
}
