import {registerRootComponent} from 'expo';

import {Demo} from '@/simulator/demo/Demo';
import {DemoWorld} from '@/simulator/demo/DemoWorld';

const world = new DemoWorld();
// For the browser's console, and for benchmarks.
Object.assign(globalThis, {demo: world});

registerRootComponent(() => <Demo world={world} />);
