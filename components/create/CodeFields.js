// The one form that draws every type of code from its description.
import StyleCard from './StyleCard';
import TypePicker from './TypePicker';
import { fieldsOf } from '../../creating/draft';
import { t } from '../../locales';
import Card from '../ui/Card';
import RadioGroup from '../ui/RadioGroup';
import TextField from '../ui/TextField';

export default function CodeFields({ form, children }) {
  const { draft, problems, change, changeType, changeField, leaveField } = form;
  return (
    <>
      <TypePicker value={draft.type} onChange={changeType} />
      <Card>
        {fieldsOf(draft).map(({ name, value, input, choices }) =>
          choices ? (
            <RadioGroup
              key={name}
              label={t(`create.fields.${name}`)}
              options={choices}
              value={value}
              labelOf={(choice) => t(`create.${name}.${choice}`)}
              onChange={(choice) => changeField(name, choice)}
            />
          ) : (
            <TextField
              key={name}
              label={t(`create.fields.${name}`)}
              input={input}
              value={value}
              problem={problems[name]}
              focusRequest={form.focusRequestFor(name)}
              onChangeText={(text) => changeField(name, text)}
              onBlur={() => leaveField(name)}
            />
          ),
        )}
        <TextField
          label={t('create.fields.label')}
          value={draft.label}
          problem={problems.label}
          focusRequest={form.focusRequestFor('label')}
          onChangeText={(label) => change({ label })}
        />
        {children}
      </Card>
      <StyleCard draft={draft} problem={problems.colours} onChange={change} />
    </>
  );
}
