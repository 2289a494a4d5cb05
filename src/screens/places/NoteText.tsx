import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useLinks } from '@/hooks/useLinks';
import { splitAtLinks } from '@/rules/webLinks';

interface NoteTextProps {
  text: string;
  kind?: 'body' | 'detail';
  numberOfLines?: number;
}

/** A note, whose web links open when tapped. */
export function NoteText({ text, kind, numberOfLines }: NoteTextProps) {
  const { openWebPage } = useLinks();
  const parts = splitAtLinks(text);
  return (
    <AppText
      kind={kind}
      style={styles.note}
      numberOfLines={numberOfLines}
      // On Android selectable text takes its links' taps, and scrolls when it is cut short.
      selectable={!numberOfLines && !parts.some(part => part.url)}>
      {parts.map(({ text: words, url }, index) =>
        url ? (
          <AppText
            key={index}
            role="link"
            kind={kind}
            ink="accent"
            style={styles.link}
            onPress={() => openWebPage(url)}>
            {words}
          </AppText>
        ) : (
          words
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: { textAlign: 'auto' },
  link: { textDecorationLine: 'underline' },
});
