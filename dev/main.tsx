import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import './preview.css';
import { createBrowserServices } from './services/createBrowserServices';

// An iframe gives the app a phone-sized window, so useWindowDimensions reports a phone's size.
const isDesktopWindow = matchMedia('(min-width: 600px) and (pointer: fine)').matches;

// On a phone, pressing a button does not blur the focused input. The keypad relies on that.
document.addEventListener('mousedown', event => {
  if (!(event.target as Element).matches('input, textarea')) event.preventDefault();
});

// On a phone, a long press opens no browser menu.
document.addEventListener('contextmenu', event => {
  if (event.pointerType === 'touch') event.preventDefault();
});

createRoot(document.getElementById('root') as HTMLElement).render(
  isDesktopWindow ? (
    <iframe className="phone-frame" title="Wirelobe" src={location.href} />
  ) : (
    <App services={createBrowserServices()} />
  ),
);
