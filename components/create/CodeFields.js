// The fields of the chosen type of code, drawn from its description.
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import FormField from './FormField';
import { CODE_TYPES } from '../../creating/codeTypes';
import { fieldsOf, valuesOf } from '../../creating/draft';
import { t } from '../../locales';
import RadioGroup from '../ui/RadioGroup';

function ChoiceField({ form, name, choices }) {
  return (
    <RadioGroup
      label={t(`create.fields.${name}`)}
      options={choices}
      value={useStore(form.state, ({ draft }) => valuesOf(draft)[name])}
      labelOf={(choice) => t(`create.${name}.${choice}`)}
      onChange={(choice) => form.changeField(name, choice)}
    />
  );
}

export default function CodeFields({ form }) {
  const type = useStore(form.state, ({ draft }) => draft.type);
  const shown = useStore(
    form.state,
    useShallow(({ draft }) => fieldsOf(draft).map(({ name }) => name)),
  );
  return CODE_TYPES[type].fields
    .filter(({ name }) => shown.includes(name))
    .map(({ name, input, limit, choices }) =>
      choices ? (
        <ChoiceField key={name} form={form} name={name} choices={choices} />
      ) : (
        <FormField key={`${type} ${name}`} form={form} name={name} input={input} limit={limit} />
      ),
    );
}
