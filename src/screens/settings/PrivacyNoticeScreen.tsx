import { Page } from '@/components/layout/Page';
import { type Passage, Passages } from '@/components/ui/Passages';
import type { ScreenProps } from '@/types/routes';

const PASSAGES: Passage[] = [
  {
    icon: 'shield',
    title: 'The developer receives nothing',
    text: 'Spoonmark has no accounts, analytics, adverts or crash reports, and we run no server.',
  },
  {
    icon: 'smartphone',
    title: 'It all happens on this device',
    text: 'Search, nearby venues, city names and food identification work from data inside the app. Photos are stored without their hidden camera and position details.',
  },
  {
    icon: 'cloud',
    title: 'Sync uses your own cloud',
    text: 'With sync on, your journal is copied to Spoonmark’s private folder in your iCloud or Google Drive, under your agreement with Apple or Google. We cannot see it.',
  },
  {
    icon: 'map',
    title: 'Google draws the map',
    text: 'Google’s map library fetches the areas that you look at, and reports its own usage and crashes to Google, with device details, your IP address, and device and user ids. Your dishes, ratings and notes are never given to it.',
  },
  {
    icon: 'navigation',
    title: 'Directions open your maps app',
    text: 'It is handed the name and position of that one place.',
  },
  {
    icon: 'watch',
    title: 'Your watch gets your favourites',
    text: 'Their names, positions, ratings and best dishes. On Wear OS, Google Play services carries them, through Google when Bluetooth is out of reach.',
  },
  {
    icon: 'trash-2',
    title: 'Deleting means deleting',
    text: 'A deleted entry and its photos are erased after 30 days. Settings can erase this device’s journal, or the cloud copy, at once.',
  },
];

export function PrivacyNoticeScreen({
  navigation,
}: ScreenProps<'PrivacyNotice'>) {
  return (
    <Page title="Privacy" onBack={navigation.goBack}>
      <Passages passages={PASSAGES} />
    </Page>
  );
}
