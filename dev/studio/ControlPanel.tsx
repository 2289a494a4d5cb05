import icon from '../../assets/icon.svg';
import { showHostNotice } from '../browser/notices';
import { wipeAccount } from '../cloud/previewCloud';
import {
  CENTRAL_LISBON,
  changeSettings,
  type Errand,
  type PreviewSettings,
} from '../settings';

interface ControlPanelProps {
  settings: PreviewSettings;
  onErrand(errand: Errand): void;
}

const POSITIONS = {
  'Central Lisbon': CENTRAL_LISBON,
  'Lisbon, Chiado': { lat: 38.7096, lng: -9.1442 },
  Porto: { lat: 41.1421, lng: -8.6121 },
  Paris: { lat: 48.8601, lng: 2.3571 },
  Rome: { lat: 41.8902, lng: 12.4702 },
  Osaka: { lat: 34.6687, lng: 135.5031 },
  Tokyo: { lat: 35.6717, lng: 139.765 },
  'New York': { lat: 40.7211, lng: -73.9881 },
  'Mexico City': { lat: 19.4171, lng: -99.1631 },
};

export function ControlPanel({ settings, onErrand }: ControlPanelProps) {
  function choice<Name extends keyof PreviewSettings>(
    label: string,
    name: Name,
    options: Record<string, PreviewSettings[Name]>,
  ) {
    return (
      <label>
        {label}
        <select
          className="host-control"
          value={JSON.stringify(settings[name])}
          onChange={event =>
            changeSettings({ [name]: JSON.parse(event.target.value) })
          }>
          {Object.entries(options).map(([text, value]) => (
            <option key={text} value={JSON.stringify(value)}>
              {text}
            </option>
          ))}
        </select>
      </label>
    );
  }

  const toggle = (label: string, name: keyof PreviewSettings) => (
    <label>
      {label}
      <input
        type="checkbox"
        checked={!!settings[name]}
        onChange={event => changeSettings({ [name]: event.target.checked })}
      />
    </label>
  );

  async function wipeCloud() {
    await wipeAccount(settings.account);
    showHostNotice('The cloud folder is now empty');
  }

  return (
    <aside aria-label="Preview controls">
      <header>
        <img src={icon} alt="" />
        <div>
          <h1>Spoonmark</h1>
          <p>The real app, in your browser</p>
        </div>
      </header>
      <div className="buttons">
        <button
          className="host-control primary"
          onClick={() => onErrand({ kind: 'sample' })}>
          Load sample journal
        </button>
        <button
          className="host-control"
          onClick={() =>
            onErrand({ kind: 'generate', entries: 10_000, seed: 1 })
          }>
          Add 10,000 entries
        </button>
        <button
          className="host-control"
          onClick={() => onErrand({ kind: 'reset' })}>
          Reset
        </button>
      </div>
      <section>
        <h2>Device</h2>
        {choice('Size', 'size', {
          Phone: 'phone',
          'Small phone': 'small',
          Tablet: 'tablet',
        })}
        {choice('Position', 'position', POSITIONS)}
        <label>
          Accuracy in metres
          <input
            type="number"
            min={1}
            className="host-control"
            max={99_999}
            defaultValue={settings.accuracy}
            onChange={({ target }) =>
              target.valueAsNumber > 0 &&
              changeSettings({ accuracy: target.valueAsNumber })
            }
          />
        </label>
        {toggle('Airplane mode', 'airplane')}
        {toggle('Mobile data', 'mobileData')}
        {toggle('Large text', 'largeText')}
        {toggle('Storage full', 'diskFull')}
        {toggle('Maps app installed', 'mapsApp')}
        {choice('Face or passcode', 'passcode', {
          Right: 'right',
          Wrong: 'wrong',
          'Not set': 'none',
        })}
        <div className="buttons">
          <button
            className="host-control"
            onClick={() => onErrand({ kind: 'mishap', harm: 'cut' })}>
            Damage the database
          </button>
          <button
            className="host-control"
            onClick={() => onErrand({ kind: 'mishap', harm: 'lose' })}>
            Lose it
          </button>
        </div>
      </section>
      <section>
        <h2>Permissions</h2>
        {choice('Location', 'location', {
          Allowed: 'allowed',
          Denied: 'denied',
          'No signal': 'silent',
        })}
        {toggle('Camera', 'cameraAllowed')}
        {toggle('Photos', 'photosAllowed')}
      </section>
      <section>
        <h2>Sync</h2>
        {choice('Cloud', 'cloud', {
          Working: 'normal',
          Slow: 'slow',
          Throttled: 'throttled',
          'Cuts replies': 'cut',
          Hangs: 'hanging',
          Full: 'full',
          'Signed out': 'signedOut',
        })}
        {toggle('iCloud, as on an iPhone', 'iphone')}
        {toggle('Second device', 'secondDevice')}
        <button className="host-control" onClick={wipeCloud}>
          Wipe the cloud
        </button>
      </section>
      <section>
        <h2>Fakes</h2>
        {choice('Venues', 'venues', {
          Real: 'bundled',
          Fixed: 'fixed',
          Empty: 'empty',
          Timeout: 'timeout',
          'No answer': 'silent',
        })}
        {choice('Food model', 'food', {
          Real: 'model',
          Fixed: 'fixed',
          Unsure: 'unsure',
          Failing: 'failing',
        })}
      </section>
    </aside>
  );
}
