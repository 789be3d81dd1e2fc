// The guesses behind a preview, each on a row that opens its other choices.
import { StyleSheet } from 'react-native';

import { MAX_LENGTH } from '../../constants/limits';
import { LIST_ENCODINGS, LIST_SEPARATORS } from '../../constants/listFiles';
import { SPACE } from '../../constants/metrics';
import { usePrompts } from '../../contexts/PromptContext';
import { t } from '../../locales';
import { excerpt } from '../../utils/visibleText';
import Card from '../ui/Card';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';
import SwitchRow from '../ui/SwitchRow';

const short = (text) => excerpt(text, MAX_LENGTH.toastText);

/** A, B, … Z, AA, as a spreadsheet has them. */
const lettersOf = (index) =>
  (index < 26 ? '' : lettersOf(Math.floor(index / 26) - 1)) +
  String.fromCharCode(65 + (index % 26));

/** `options` are `{ label, hint, value }`, and `name` is the choice's key in the preview. */
function Choice({ name, message, options, preview, onRevise }) {
  const { openMenu } = usePrompts();
  const label = t(`lists.preview.${name}`);
  const current = options.find(({ value }) => String(value) === String(preview.choices[name]));

  async function choose() {
    const items = options.map((option) => ({ ...option, checked: option === current }));
    const value = await openMenu({ title: label, message, items });
    if (value !== undefined && value !== current?.value) await onRevise({ [name]: value });
  }
  return <ListRow label={label} hint={current?.label} chevron onPress={choose} />;
}

export function ColumnChoices(props) {
  const { columns, guessedNames, sheetNames } = props.preview;
  const sheets = sheetNames.map((name, value) => ({ label: short(name), value }));
  const options = columns.map(({ index, heading, example }) => ({
    label: short(heading) || t('lists.preview.column', { letter: lettersOf(index) }),
    hint: example ? short(example) : undefined,
    value: index,
  }));
  const joined = options.filter(({ value }) => guessedNames.includes(value));
  const none = t('lists.preview.noColumn');
  const nameOptions = [
    { label: none, value: [] },
    ...(joined.length > 1
      ? [{ label: joined.map(({ label }) => label).join(' + '), value: guessedNames }]
      : []),
    ...options.map((option) => ({ ...option, value: [option.value] })),
  ];

  return (
    <Card title={t('lists.preview.columns')} style={styles.card}>
      <ListGroup>
        {sheets.length > 1 && <Choice name="sheet" options={sheets} {...props} />}
        <Choice name="code" options={options} {...props} />
        <Choice name="names" options={nameOptions} {...props} />
        <Choice name="quantity" options={[{ label: none, value: null }, ...options]} {...props} />
      </ListGroup>
    </Card>
  );
}

const optionsOf = (table, group) =>
  Object.keys(table).map((value) => ({ label: t(`lists.${group}.${value}`), value }));

export function FileChoices(props) {
  const { choices, firstRow } = props.preview;
  return (
    <Card title={t('lists.preview.file')} style={styles.card}>
      <ListGroup>
        {choices.separator && (
          <Choice name="separator" options={optionsOf(LIST_SEPARATORS, 'separators')} {...props} />
        )}
        {choices.encoding && (
          <Choice
            name="encoding"
            message={t('lists.preview.encodingHint')}
            options={optionsOf(LIST_ENCODINGS, 'encodings')}
            {...props}
          />
        )}
        <SwitchRow
          label={t('lists.preview.hasHeadings', { row: String(firstRow) })}
          value={choices.hasHeadings}
          onChange={(hasHeadings) => props.onRevise({ hasHeadings })}
        />
      </ListGroup>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.xs, paddingBottom: SPACE.sm } });
