// Rows with a faint line between them, under an optional label. It goes in a Card or a sheet.
import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import { SPACE } from '../../constants/metrics';
import { usePalette } from '../../contexts/PaletteContext';

export default function ListGroup({ title, role, children }) {
  const backgroundColor = usePalette().border;
  return (
    <View role={role} aria-label={role && title}>
      {title && (
        <AppText variant="label" tone="muted" style={styles.title}>
          {title}
        </AppText>
      )}
      {Children.toArray(children).map((row, at) => (
        <Fragment key={row.key}>
          {at > 0 && <View style={[styles.divider, { backgroundColor }]} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: SPACE.xs },
  divider: { height: StyleSheet.hairlineWidth },
});
