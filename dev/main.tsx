import { createRoot } from 'react-dom/client';
import { emulateDeviceSettings } from './emulateDeviceSettings';
import { emulatePhoneInput } from './emulatePhoneInput';
import './preview.css';
import { createBrowserServices } from './services/createBrowserServices';

const root = createRoot(document.getElementById('root') as HTMLElement);
const isDesktopWindow = matchMedia('(min-width: 600px) and (pointer: fine)').matches;

if (isDesktopWindow) {
  // An iframe gives the app a phone-sized window, so useWindowDimensions reports a phone's size.
  root.render(<iframe className="phone-frame" title="Wirelobe" src={location.href} />);
} else {
  emulateDeviceSettings();
  emulatePhoneInput();
  // The app loads last, because its modules bind the functions that emulateDeviceSettings wraps.
  const { App } = await import('../src/App');
  root.render(<App services={createBrowserServices()} />);
}
