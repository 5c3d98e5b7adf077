import './src/polyfills';
import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { watchForCrashes } from './src/crashes/reportCrash';

watchForCrashes();
registerRootComponent(App);
