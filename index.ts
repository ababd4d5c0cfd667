import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { nativePlatform } from './src/platform/native/nativePlatform';

registerRootComponent(() => createElement(App, { platform: nativePlatform }));
