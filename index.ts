import './global.css';
import { registerRootComponent } from 'expo';
import { App } from './app/App';
import { startAlerts } from './lib/push/start';

// Outside React, since the system runs the background task without mounting a screen.
startAlerts();
registerRootComponent(App);
