import { useNavigation } from '@react-navigation/native';

/** The title says nothing of the search, which may name a person. */
export function useExportEntries() {
  const { navigate } = useNavigation();
  return (ids: readonly string[] = []) =>
    navigate('ExportList', {
      title: 'From my food journal',
      of: 'entries',
      ids,
    });
}
