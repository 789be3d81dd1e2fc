// One created code in the list.
import { router } from 'expo-router';
import { memo } from 'react';

import { MAX_LENGTH } from '../../constants/limits';
import { say } from '../../locales';
import { CODE_TYPES } from '../../utils/codeTypes';
import { excerpt } from '../../utils/text';
import { dayOf } from '../../utils/times';
import Badge from '../Badge';
import Line from '../Line';
import RowCard from '../RowCard';
import Words from '../Words';

function CodeRow({ code }) {
  const title = excerpt(code.label ?? CODE_TYPES[code.type].title(code.fields), MAX_LENGTH.rowText);
  return (
    <RowCard
      title={title}
      imagePath={code.imagePath}
      icon="qr-code-outline"
      onPress={() => router.navigate(`/code/${code.id}`)}
    >
      <Line wrap>
        <Badge label={say(`create.types.${code.type}`)} />
        <Words kind="caption" tone="muted">
          {dayOf(code.createdAt)}
        </Words>
      </Line>
    </RowCard>
  );
}

export default memo(CodeRow);
