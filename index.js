import { registerRootComponent } from 'expo';

import { nativeAdapters } from '@/adapters';
import { createRootComponent } from '@/createRootComponent';

registerRootComponent(createRootComponent(nativeAdapters));
