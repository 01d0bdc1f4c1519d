import { registerRootComponent } from 'expo';
import { Root } from '@/app/Root';
import { bestEffort } from '@/services/shared/errorLog';
import { keepOfflineCopy } from '@/services/shared/offlineCopy';

registerRootComponent(Root);
bestEffort('keep the app for use offline', keepOfflineCopy());
