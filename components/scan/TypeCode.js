// The Type a code sheet. A tap on a suggestion records that code.
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useSuggestions } from './useSuggestions';
import { MAX_LENGTH } from '../../constants/limits';
import { useCore, useScannerState } from '../../contexts/CoreContext';
import { usePrompts } from '../../contexts/PromptContext';
import { useSubmit } from '../../hooks/useSubmit';
import { t } from '../../locales';
import { formatLabel } from '../../utils/formatInfo';
import { joinFacts } from '../../utils/sessionText';
import { textProblem } from '../../utils/validation';
import { excerpt } from '../../utils/visibleText';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';
import TextField from '../ui/TextField';

const PAGE = 10;
const SHOWN_LENGTH = 24;

function Suggestions({ query, onChoose }) {
  const [limit, setLimit] = useState(PAGE);
  const { data } = useSuggestions(query, limit);
  const hasList = useScannerState((state) => state.list !== null);

  if (!data?.length) {
    return (
      <AppText variant="caption" tone="muted">
        {t(`typeCode.${data ? 'noMatch' : hasList ? 'listHint' : 'hint'}`)}
      </AppText>
    );
  }
  return (
    <ListGroup>
      {data.map(({ text, name, format, total }) => (
        <ListRow
          key={text}
          label={joinFacts(name, excerpt(text, SHOWN_LENGTH))}
          value={format ? formatLabel(format) : total > 0 && t('common.times', { count: total })}
          onPress={() => onChoose(text)}
        />
      ))}
      {data.length === limit && (
        <Button look="plain" label={t('common.showMore')} onPress={() => setLimit(limit + PAGE)} />
      )}
    </ListGroup>
  );
}

export default function TypeCode({ onDone }) {
  const { scanner } = useCore();
  const { show } = usePrompts();
  const [typed, setTyped] = useState('');
  const [refused, setRefused] = useState(false);
  // The number that was queried. It is asked about only once.
  const [queried, setQueried] = useState(null);

  const record = useSubmit(async (text, queryDoubt) => {
    if (!(await scanner.typeCode(text, { queryDoubt }))) {
      setQueried(text);
      const sure = await show({
        title: t('typeCode.doubtTitle'),
        message: t('typeCode.doubt'),
        choices: [{ label: t('typeCode.saveAnyway'), value: true }],
        dismissLabel: t('typeCode.correct'),
      });
      if (!sure) return;
      await scanner.typeCode(text);
    }
    onDone();
  });

  const problem = textProblem(typed.trim());
  function save() {
    setRefused(Boolean(problem));
    if (!problem) record(typed, typed !== queried);
  }

  return (
    <>
      <TextField
        label={t('typeCode.field')}
        input="exact"
        autoFocus
        limit={MAX_LENGTH.scanText}
        value={typed}
        problem={refused && problem}
        returnKeyType="done"
        onChangeText={setTyped}
        onSubmitEditing={save}
        end={<Button label={t('common.save')} look="filled" onPress={save} />}
      />
      {/* Of a fixed height, so that the field stays in place as matches come and go. */}
      <ScrollView
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        style={styles.suggestions}
      >
        <Suggestions query={typed.trim()} onChoose={(text) => record(text, false)} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({ suggestions: { height: 180 } });
