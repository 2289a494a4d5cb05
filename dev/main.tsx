import { createRoot } from 'react-dom/client';
import icon from '../assets/icon.svg';
import { openStorage } from './browser/openStorage';
import './page.css';

const root = createRoot(document.getElementById('root') as HTMLElement);
document.querySelector('link[rel=icon]')?.setAttribute('href', icon);

// A wide window shows the studio, whose frames load this page again with `?device=`.
const wide = matchMedia('(min-width: 900px)');
const isDevice = new URLSearchParams(location.search).has('device');
if (!isDevice) {
  wide.addEventListener('change', () => location.reload());
}

if (wide.matches && !isDevice) {
  const { Studio } = await import('./studio/Studio');
  root.render(<Studio />);
} else {
  const [storage, { startPreviewApp }] = await Promise.all([
    openStorage(),
    import('./PreviewApp'),
  ]);
  root.render(await startPreviewApp(storage));
}
