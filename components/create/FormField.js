// One text field of the form. It reads its own part of the state, so a key renders little else.
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useRevealOnRefusal } from './useRevealOnRefusal';
import { MAX_PAYLOAD } from '../../constants/limits';
import { t } from '../../locales';
import TextField from '../ui/TextField';

/** Without a `limit` of its own, the field is limited by what a code can hold. */
export default function FormField({ form, name, input, limit }) {
  const isLabel = name === 'label';
  const value = useStore(form.state, ({ draft }) => (isLabel ? draft.label : draft.fields[name]));
  const problem = useStore(form.state, ({ problems }) => problems[name]);
  const hint = useStore(form.state, ({ hints }) => hints[name]);
  const ecLevel = useStore(form.state, ({ draft }) => draft.ecLevel);
  const { ref, refusal } = useRevealOnRefusal(form, name);

  return (
    <View ref={ref} collapsable={false}>
      <TextField
        label={t(`create.fields.${name}`)}
        input={input}
        value={value ?? ''}
        problem={problem}
        hint={hint}
        limit={limit ?? MAX_PAYLOAD[ecLevel]}
        limitTitle={limit ? undefined : t('create.problems.tooMuch')}
        focusRequest={refusal}
        onChangeText={(text) =>
          isLabel ? form.change({ label: text }) : form.changeField(name, text)
        }
        onBlur={() => form.leaveField(name)}
      />
    </View>
  );
}
