import icon from '../assets/icon.svg';
import { openStorage } from './browser/openStorage';
import { browserFormats } from './browser/region';
import './page.css';

document.querySelector('link[rel=icon]')?.setAttribute('href', icon);

// A wide window shows the studio, whose frames load this page again with `?device=`.
const wide = matchMedia('(min-width: 900px)');
const isDevice = new URLSearchParams(location.search).has('device');
if (!isDevice) {
  wide.addEventListener('change', () => location.reload());
}

async function content() {
  if (wide.matches && !isDevice) {
    const { Studio } = await import('./studio/Studio');
    return <Studio />;
  }
  const [storage, { startPreviewApp }, formats] = await Promise.all([
    openStorage(),
    import('./PreviewApp'),
    // The first use of Intl is slow, so it happens while the app's code is on its way.
    browserFormats(),
    // Phones have it from the start. Arriving late, it would resize the map.
    document.fonts.load('1px Feather'),
  ]);
  return startPreviewApp(storage, formats);
}

void Promise.all([content(), import('react-dom/client')]).then(
  ([page, { createRoot }]) =>
    createRoot(document.getElementById('root') as HTMLElement).render(page),
);
