// The Type a code sheet. A tap on a suggestion records that code.
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useSuggestions } from './useSuggestions';
import { MAX_LENGTH } from '../../constants/limits';
import { useCore, useScannerState } from '../../contexts/CoreContext';
import { usePrompts } from '../../contexts/PromptContext';
import { useSubmit } from '../../hooks/useSubmit';
import { t } from '../../locales';
import { saveFailureTitle } from '../../services/failures';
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
  // A text is queried only once.
  const queried = useRef(null);

  function isSure(doubt) {
    if (queried.current === typed) return true;
    queried.current = typed;
    return show({
      title: t(`typeCode.doubts.${doubt}.title`),
      message: t(`typeCode.doubts.${doubt}.message`),
      choices: [{ label: t('typeCode.saveAnyway'), value: true }],
      dismissLabel: t(`typeCode.doubts.${doubt}.back`),
    });
  }

  const record = useSubmit(async (recording) => (await recording()) && onDone(), saveFailureTitle);

  const problem = textProblem(typed.trim());
  function save() {
    setRefused(Boolean(problem));
    if (!problem) record(() => scanner.typeCode(typed, isSure));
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
        <Suggestions
          query={typed.trim()}
          onChoose={(text) => record(() => scanner.recordChosen(text))}
        />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({ suggestions: { height: 180 } });
