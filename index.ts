import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/components/App';
import { createServices } from './src/services/createServices';
import { createAppStore } from './src/store/createAppStore';

// The black splash stays until the app knows whether safelight is on.
void preventAutoHideAsync();

// Outside React, since a notification's button can start the app with no screen at all.
const store = createAppStore(createServices());
void store.launch();

registerRootComponent(() => createElement(App, { store }));
