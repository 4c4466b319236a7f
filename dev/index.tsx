import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { DevApp } from './DevApp';
import { browserHost } from './hosts/browserHost';
import { createPhoneHost } from './hosts/phoneHost';
import { SimulatorLaunch } from './SimulatorLaunch';

const launch = new SimulatorLaunch(Platform.OS === 'web' ? browserHost : createPhoneHost());

registerRootComponent(() => <DevApp launch={launch} />);
