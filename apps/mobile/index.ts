import '@/device/intl';
import '@/device/backgroundTasks';
import { registerRootComponent } from 'expo';
import { App } from '@/app/App';

registerRootComponent(App);
