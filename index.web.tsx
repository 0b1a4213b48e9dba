import {registerRootComponent} from 'expo';

import {accountVault} from '@/services/accountVault';
import {
  SIMULATED_ADDRESS,
  simulateNetwork,
} from '@/simulator/backup/simulatedNetwork';
import {Demo} from '@/simulator/demo/Demo';
import {DemoWorld} from '@/simulator/demo/DemoWorld';

simulateNetwork();
// Settings then offers the in-memory server's address.
void accountVault.write({address: SIMULATED_ADDRESS, email: ''});

const world = new DemoWorld();
// For the browser's console, and for benchmarks.
Object.assign(globalThis, {demo: world});

registerRootComponent(() => <Demo world={world} />);
