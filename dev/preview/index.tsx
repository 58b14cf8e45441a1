/** The browser preview's entry point: the phone app with stand-ins for what a browser lacks. */
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createPreviewApp } from './preview-app';
import { createElement } from './system-ui';

const MAX_PHONE_WIDTH = 600;

if (window.innerWidth > MAX_PHONE_WIDTH) {
  // Modals and window dimensions follow the viewport, so the app needs one of phone size.
  const frame = createElement('iframe', {
    src: location.href,
    className: 'phone-frame',
    title: 'Phone',
  });
  document.getElementById('root')?.append(frame);
} else {
  void createPreviewApp().then(registerRootComponent);
}
