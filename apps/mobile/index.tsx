// Installs the runtime's globals (fetch, URL, TextDecoder) before any other module loads.
import 'expo';
import { createNativeServices } from './src/platform/native/services';
import { registerApp } from './src/register-app';

registerApp(createNativeServices());
