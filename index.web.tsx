import {registerRootComponent} from 'expo';

import {Demo} from '@/simulator/demo/Demo';
import {DemoWorld} from '@/simulator/demo/DemoWorld';

const world = new DemoWorld();

registerRootComponent(() => <Demo world={world} />);
