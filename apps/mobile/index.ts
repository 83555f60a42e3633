import '@/config/zod';
import '@/device/intl';
import '@/device/backgroundTasks';
import { registerRootComponent } from 'expo';
import { Root } from '@/app/Root';

registerRootComponent(Root);
