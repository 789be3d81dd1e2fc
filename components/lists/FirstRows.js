// The first entries of a preview, as they will be stored.
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/metrics';
import { formatNumber, t } from '../../locales';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import CodeText from '../ui/CodeText';
import ListGroup from '../ui/ListGroup';
import Row from '../ui/Row';

const SHOWN = 3;

function Entry({ entry: { code, name, expected } }) {
  return (
    <Row accessible style={styles.row}>
      <View style={styles.texts}>
        {name !== '' && (
          <AppText variant="strong" numberOfLines={1}>
            {name}
          </AppText>
        )}
        <CodeText text={code} {...(name && { variant: 'caption', tone: 'muted' })} />
      </View>
      {expected !== null && <AppText variant="title">{formatNumber(expected)}</AppText>}
    </Row>
  );
}

export default function FirstRows({ entries }) {
  if (entries.length === 0) return null;
  return (
    <Card title={t('lists.preview.firstRows')} style={styles.card}>
      <ListGroup>
        {entries.slice(0, SHOWN).map((entry) => (
          <Entry key={entry.code} entry={entry} />
        ))}
      </ListGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, paddingBottom: SPACE.sm },
  row: { paddingVertical: SPACE.sm },
  texts: { flex: 1 },
});
