import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '../App';
import { browserPlatform } from './browser/browserPlatform';

registerRootComponent(() => createElement(App, { platform: browserPlatform }));
