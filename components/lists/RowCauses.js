// Rows of a file that need a look, by cause, each with its row number.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/metrics';
import { t } from '../../locales';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import ListGroup from '../ui/ListGroup';

const FIRST_SHOWN = 20;
const GROWTH = 5;

/** Up to `limit` runs of consecutive numbers, as [first, last]. */
function runsOf(numbers, limit) {
  const runs = [];
  for (const number of numbers) {
    const run = runs[runs.length - 1];
    if (run?.[1] === number - 1) run[1] = number;
    else if (runs.length < limit) runs.push([number, number]);
    else break;
  }
  return runs;
}

function Cause({ cause, numbers }) {
  const [limit, setLimit] = useState(FIRST_SHOWN);
  const runs = runsOf(numbers, limit);
  const hasMore = runs.at(-1)[1] < numbers.at(-1);
  const rows = runs.map(([first, last]) => (first === last ? first : `${first}–${last}`));
  const count = numbers.length;
  return (
    <View style={styles.cause}>
      <AppText variant="button">
        {t('lists.preview.cause', { cause: t(`lists.causes.${cause}.label`), count })}
      </AppText>
      <AppText variant="caption" tone="muted">
        {t(`lists.causes.${cause}.hint`)}
      </AppText>
      <AppText variant="label" selectable>
        {t('lists.preview.rows', { count, rows: [...rows, ...(hasMore ? ['…'] : [])].join(', ') })}
      </AppText>
      {hasMore && (
        <Button
          label={t('lists.preview.moreRows')}
          look="plain"
          onPress={() => setLimit(limit * GROWTH)}
        />
      )}
    </View>
  );
}

export default function RowCauses({ title, rowsByCause }) {
  const causes = Object.entries(rowsByCause);
  if (causes.length === 0) return null;
  return (
    <Card title={title} style={styles.card}>
      <ListGroup>
        {causes.map(([cause, numbers]) => (
          <Cause key={cause} cause={cause} numbers={numbers} />
        ))}
      </ListGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, paddingBottom: SPACE.sm },
  cause: { gap: 2, paddingVertical: SPACE.sm },
});
