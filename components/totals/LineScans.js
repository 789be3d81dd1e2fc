// The sheet of a line's scans, where a quantity is changed or a scan removed.
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useLineScans } from './useTotals';
import { usePrompts } from '../../contexts/PromptContext';
import { nameOf, useAskQuantity } from '../../hooks/useAskQuantity';
import { useDeleteScans } from '../../hooks/useDeleteScans';
import { t } from '../../locales';
import { joinFacts, scanCount } from '../../utils/sessionText';
import { exactTime } from '../../utils/times';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';
import QueryState from '../ui/QueryState';
import Row from '../ui/Row';

const PAGE = 30;

function LineScan({ scan, today }) {
  const askQuantity = useAskQuantity();
  const deleteScans = useDeleteScans();
  const { confirm } = usePrompts();
  const time = exactTime(scan.scannedAt, today);

  async function remove() {
    const message = joinFacts(nameOf(scan), time, scanCount(1, scan.quantity));
    if (await confirm({ title: t('scan.removeTitle'), message, action: t('scan.remove') })) {
      await deleteScans({ seqs: [scan.seq] });
    }
  }

  return (
    <Row>
      <ListRow
        label={t('quantity.shown', scan)}
        hint={joinFacts(time, scan.sessionName, scan.note)}
        icon="create-outline"
        onPress={() => askQuantity(scan)}
        style={styles.scan}
      />
      <IconButton
        label={t('totals.removeScan', { time })}
        icon="trash-outline"
        tone="danger"
        size={22}
        onPress={remove}
      />
    </Row>
  );
}

export default function LineScans({ scope, line }) {
  const [limit, setLimit] = useState(PAGE);
  const [today] = useState(Date.now);
  return (
    <QueryState query={useLineScans(scope, line, limit)}>
      {(scans) => (
        <ListGroup>
          {scans.map((scan) => (
            <LineScan key={scan.id} scan={scan} today={today} />
          ))}
          {scans.length === 0 && <AppText tone="muted">{t('totals.noScans')}</AppText>}
          {scans.length === limit && (
            <Button
              look="plain"
              label={t('common.showMore')}
              onPress={() => setLimit(limit + PAGE)}
            />
          )}
        </ListGroup>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({ scan: { flex: 1 } });
