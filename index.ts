import { registerRootComponent } from 'expo';

import { Launcher } from './app/Launcher';

registerRootComponent(Launcher);
