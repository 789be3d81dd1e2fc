// What is being totalled, with its size or a list's progress.
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/metrics';
import { useRenameSession } from '../../hooks/useRenameSession';
import { t } from '../../locales';
import { joinFacts, scanCount, sessionTitle } from '../../utils/sessionText';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import ProgressBar from '../ui/ProgressBar';
import Row from '../ui/Row';

const sum = (sessions, field) => sessions.reduce((total, session) => total + session[field], 0);

export default function TotalsHeading({ list, sessions, codes }) {
  const rename = useRenameSession();
  const [count, items] = [sum(sessions, 'count'), sum(sessions, 'items')];
  const sessionCount = t('common.sessions', { count: sessions.length });
  // Under a list, the counter leads here too, so the open session is renamed here.
  const session = list
    ? sessions.find(({ endedAt }) => endedAt === null)
    : sessions.length === 1 && sessions[0];

  return (
    <View style={styles.heading}>
      <Row>
        <AppText variant="heading" style={styles.title}>
          {list?.name ?? (session ? sessionTitle(session) : sessionCount)}
        </AppText>
        {session && !list && (
          <Button look="plain" label={t('session.rename')} onPress={() => rename(session)} />
        )}
      </Row>
      <AppText variant="label" tone="muted">
        {joinFacts(
          list
            ? t('totals.progress', list)
            : codes !== undefined && t('session.codes', { count: codes }),
          scanCount(count, items),
          list && sessions.length > 1 && sessionCount,
        )}
      </AppText>
      {list && <ProgressBar done={list.found} total={list.size} tone="success" />}
      {session && list && (
        <Row>
          <AppText tone="muted" numberOfLines={1} style={styles.title}>
            {t('totals.current', { title: sessionTitle(session) })}
          </AppText>
          <Button look="plain" label={t('session.rename')} onPress={() => rename(session)} />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.lg, gap: SPACE.xs },
  title: { flex: 1 },
});
