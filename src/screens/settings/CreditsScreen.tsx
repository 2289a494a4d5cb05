import { Page } from '@/components/layout/Page';
import { type Passage, Passages } from '@/components/ui/Passages';
import type { ScreenProps } from '@/types/routes';

const PASSAGES: Passage[] = [
  {
    icon: 'map-pin',
    title: 'Venues',
    text: '© OpenStreetMap contributors, under the Open Database Licence 1.0. See openstreetmap.org/copyright.',
  },
  {
    icon: 'globe',
    title: 'Cities',
    text: 'From GeoNames (geonames.org), under the Creative Commons Attribution 4.0 licence. Borders are from country-coder (ISC), and time zones from tz-lookup (CC0).',
  },
  { icon: 'map', title: 'Map', text: 'Map data © Google and its suppliers.' },
  {
    icon: 'zap',
    title: 'Calories',
    text: 'Energy figures from the US Department of Agriculture’s Food and Nutrient Database for Dietary Studies, 2017–2018. Serving sizes, and dishes that it lacks, are model-estimated.',
  },
  {
    icon: 'camera',
    title: 'Food identification',
    text: 'Google’s SigLIP 2 image model (Apache 2.0), with its weights reduced in size, run on this device by ONNX Runtime (MIT).',
  },
  {
    icon: 'code',
    title: 'Libraries',
    text: 'React Native, React Navigation, Expo modules, Reanimated, Gesture Handler, FlashList, Bottom Sheet, react-native-maps, Nitro SQLite, Jotai, React Hook Form, Yup, date-fns, Papa Parse, fflate, htmlparser2 and Feather icons (MIT); Fuse.js (Apache 2.0); damerau-levenshtein (BSD 2-Clause); ExifReader (MPL 2.0); SQLite (public domain).',
  },
];

export function CreditsScreen({ navigation }: ScreenProps<'Credits'>) {
  return (
    <Page title="Credits" onBack={navigation.goBack}>
      <Passages passages={PASSAGES} />
    </Page>
  );
}
