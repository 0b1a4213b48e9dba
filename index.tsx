import 'react-native-get-random-values';

import {registerRootComponent} from 'expo';

import {App} from '@/app/App';
import {AppProcess} from '@/app/AppProcess';
import {guardSession} from '@/app/guardSession';

const process = new AppProcess();
guardSession(process, ErrorUtils);

registerRootComponent(() => <App process={process} />);
