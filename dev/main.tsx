import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { emulateDeviceSettings } from './emulateDeviceSettings';
import { emulatePhoneInput } from './emulatePhoneInput';
import './preview.css';
import { createBrowserServices } from './services/createBrowserServices';

// An iframe gives the app a phone-sized window, so useWindowDimensions reports a phone's size.
const isDesktopWindow = matchMedia('(min-width: 600px) and (pointer: fine)').matches;

emulateDeviceSettings();
emulatePhoneInput();

createRoot(document.getElementById('root') as HTMLElement).render(
  isDesktopWindow ? (
    <iframe className="phone-frame" title="Wirelobe" src={location.href} />
  ) : (
    <App services={createBrowserServices()} />
  ),
);
