import 'react-native-get-random-values';

import {registerRootComponent} from 'expo';

import {App} from '@/app/App';
import {AppProcess} from '@/app/AppProcess';

const process = new AppProcess();

registerRootComponent(() => <App process={process} />);
