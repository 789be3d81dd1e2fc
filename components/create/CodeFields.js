// The one form that draws every type of code from its description.
import { say } from '../../locales';
import { fieldsOf } from '../../utils/codeDraft';
import Card from '../Card';
import Choices from '../Choices';
import Field from '../Field';
import StyleCard from './StyleCard';
import TypePicker from './TypePicker';

export default function CodeFields({ form, children }) {
  const { draft, problems, change, changeType, changeField, leaveField } = form;
  return (
    <>
      <TypePicker value={draft.type} onChange={changeType} />
      <Card>
        {fieldsOf(draft).map(({ name, value, input, choices }) =>
          choices ? (
            <Choices
              key={name}
              label={say(`create.fields.${name}`)}
              options={choices}
              value={value}
              labelOf={(choice) => say(`create.${name}.${choice}`)}
              onChange={(choice) => changeField(name, choice)}
            />
          ) : (
            <Field
              key={name}
              label={say(`create.fields.${name}`)}
              input={input}
              value={value}
              problem={problems[name]}
              summons={form.summonsFor(name)}
              onChangeText={(text) => changeField(name, text)}
              onBlur={() => leaveField(name)}
            />
          ),
        )}
        <Field
          label={say('create.fields.label')}
          value={draft.label}
          problem={problems.label}
          summons={form.summonsFor('label')}
          onChangeText={(label) => change({ label })}
        />
        {children}
      </Card>
      <StyleCard draft={draft} problem={problems.colours} onChange={change} />
    </>
  );
}
