// One created code in the list.
import { router } from 'expo-router';
import { memo } from 'react';

import { titleOf } from '../../creating/draft';
import { t } from '../../locales';
import { dayOf } from '../../utils/times';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Row from '../ui/Row';
import RowCard from '../ui/RowCard';

function CodeRow({ code }) {
  return (
    <RowCard
      title={titleOf(code)}
      imagePath={code.imagePath}
      icon="qr-code-outline"
      onPress={() => router.navigate(`/code/${code.id}`)}
    >
      <Row wrap>
        <Badge label={t(`create.types.${code.type}`)} />
        <AppText variant="caption" tone="muted">
          {dayOf(code.createdAt)}
        </AppText>
      </Row>
    </RowCard>
  );
}

export default memo(CodeRow);
