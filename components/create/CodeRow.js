// One created code in the list.
import { router } from 'expo-router';
import { memo } from 'react';

import { MAX_LENGTH } from '../../constants/limits';
import { CODE_TYPES } from '../../creating/codeTypes';
import { t } from '../../locales';
import { dayOf } from '../../utils/times';
import { excerpt } from '../../utils/visibleText';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Row from '../ui/Row';
import RowCard from '../ui/RowCard';

function CodeRow({ code }) {
  const title = excerpt(code.label ?? CODE_TYPES[code.type].title(code.fields), MAX_LENGTH.rowText);
  return (
    <RowCard
      title={title}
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
