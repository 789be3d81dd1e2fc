// A question or a message, in a card in the middle of the screen.
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Overlay from './Overlay';
import { RADIUS, SPACE } from '../../constants/metrics';
import { t } from '../../locales';
import RescueButton from '../storage/RescueButton';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import ButtonRow from '../ui/ButtonRow';

export default function Dialog({ dialog, hidden }) {
  const { title, message, content, error, choices = [], dismissLabel, close } = dialog;
  const { top, bottom } = useSafeAreaInsets();
  const margins = { marginTop: top + SPACE.md, marginBottom: bottom + SPACE.md };

  return (
    <Overlay
      label={title}
      hidden={hidden}
      onEscape={() => close()}
      place="center"
      style={[styles.card, margins]}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        {message && <AppText tone="muted">{message}</AppText>}
        {content}
        <RescueButton error={error} />
        <ButtonRow style={styles.buttons}>
          <Button label={dismissLabel ?? t('common.cancel')} look="grey" onPress={() => close()} />
          {choices.map(({ value, ...button }) => (
            <Button key={button.label} look="filled" {...button} onPress={() => close(value)} />
          ))}
        </ButtonRow>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  card: { width: '90%', maxWidth: 360, borderRadius: RADIUS.pill },
  column: { padding: SPACE.xl, gap: SPACE.sm },
  buttons: { marginTop: SPACE.sm },
});
