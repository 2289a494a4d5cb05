import { Dimensions } from 'react-native';
import { onSettingsChange, readSettings } from '../settings';

/** Stands in for a phone's largest text size. page.css enlarges the text, and the app is told its scale. */
export function followTextSize() {
  const { dataset } = document.documentElement;
  function report() {
    Dimensions.get('window').fontScale = readSettings().largeText ? 2 : 1;
  }
  function apply() {
    const largeText = String(readSettings().largeText);
    if (dataset.largeText !== largeText) {
      dataset.largeText = largeText;
      visualViewport?.dispatchEvent(new Event('resize'));
    }
  }
  // Each resize makes new dimensions, and this listener comes before the app's.
  Dimensions.addEventListener('change', report);
  report();
  apply();
  onSettingsChange(apply);
}
