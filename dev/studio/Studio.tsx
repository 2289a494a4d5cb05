import { useReducer, useSyncExternalStore } from 'react';
import {
  type Errand,
  leaveErrand,
  onSettingsChange,
  openNewAccount,
  readSettings,
} from '../settings';
import { WatchPreview } from '../watch/WatchPreview';
import { ControlPanel } from './ControlPanel';
import './studio.css';

const SCREENS = {
  small: { width: 320, height: 640 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1024, height: 768 },
};

const DEVICES = { first: 'Phone', second: 'Second device' };

/** The previewed devices in frames, beside the controls for the world around them. */
export function Studio() {
  const settings = useSyncExternalStore(onSettingsChange, readSettings);
  const [launches, relaunch] = useReducer((count: number) => count + 1, 0);
  const devices = Object.entries(DEVICES).slice(
    0,
    settings.secondDevice ? 2 : 1,
  );

  function run(errand: Errand) {
    leaveErrand('first', errand);
    if (errand.kind === 'reset') {
      leaveErrand('second', errand);
      openNewAccount();
    }
    relaunch();
  }

  return (
    <div className="studio">
      <ControlPanel settings={settings} onErrand={run} />
      <main>
        {devices.map(([name, title]) => (
          <iframe
            key={`${name} ${launches} ${settings.iphone}`}
            title={title}
            src={`/?device=${name}`}
            {...SCREENS[settings.size]}
          />
        ))}
        <WatchPreview
          position={settings.location === 'allowed' ? settings.position : null}
        />
      </main>
    </div>
  );
}
