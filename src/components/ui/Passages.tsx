import { StyleSheet } from 'react-native';
import { Column, Row } from '../layout/Stack';
import { AppText } from './AppText';
import type { GlyphName } from './Glyph';
import { GlyphCircle } from './GlyphCircle';

export interface Passage {
  icon: GlyphName;
  title: string;
  text: string;
}

/** Text to read. It takes focus so that a keyboard can scroll it. */
export function Passages({ passages }: { passages: Passage[] }) {
  return (
    <Column gap="lg" tabIndex={0}>
      {passages.map(({ icon, title, text }) => (
        <Row key={title} gap="md" style={styles.passage}>
          <GlyphCircle name={icon} />
          <Column fill gap="xs">
            <AppText role="heading" aria-level={2} kind="strong">
              {title}
            </AppText>
            <AppText kind="detail" ink="muted">
              {text}
            </AppText>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ passage: { alignItems: 'flex-start' } });
