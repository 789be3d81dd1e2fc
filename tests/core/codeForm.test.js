// The Create form's state: the preview may lag, and what is submitted never does.
import QRCode from 'qrcode';

import { EMPTY_DRAFT } from '../../creating/draft';
import { createCodeForm } from '../../creating/form';

const TOO_MUCH = 'Too much content for one code';
let form;
const shown = () => form.state.getState();
const pause = () => jest.runAllTimers();

beforeEach(() => {
  jest.useFakeTimers();
  form = createCodeForm(EMPTY_DRAFT);
});
afterEach(() => jest.restoreAllMocks());

test('keys encode nothing, and a pause encodes the last text once', () => {
  const encode = jest.spyOn(QRCode, 'create');
  for (const text of ['G', 'Ga', 'Gat', 'Gate']) {
    form.changeField('text', text);
    jest.advanceTimersByTime(100);
  }
  expect(encode).not.toHaveBeenCalled();
  pause();
  expect(shown().drawing.payload).toBe('Gate');

  form.change({ label: 'North', fgColor: '#007AFF' });
  expect(shown().drawing.fgColor).toBe('#007AFF');
  pause();
  expect(encode).toHaveBeenCalledTimes(1);
});

test('submitting gives what is typed now, not what the preview shows', () => {
  form.changeField('text', 'Gate 4');
  pause();
  form.changeField('text', 'Gate 5');
  expect([shown().drawing.payload, form.submit().payload]).toEqual(['Gate 4', 'Gate 5']);
});

test('submitting checks what is typed now, whatever the preview last found', () => {
  form.changeField('text', 'é'.repeat(1165));
  pause();
  form.changeField('text', 'é'.repeat(1166));
  expect(form.submit()).toBeUndefined();
  expect(shown()).toMatchObject({
    problems: { text: TOO_MUCH },
    hints: { text: expect.stringMatching('1,200 characters, and fewer with accents') },
    refusal: { field: 'text' },
    drawing: undefined,
  });

  form.changeField('text', 'é'.repeat(1165));
  expect(form.submit().payload).toHaveLength(1165);
});

test('content that does not encode is refused without a press, until a lower level is chosen', () => {
  form.changeField('text', 'é'.repeat(1200));
  pause();
  expect(shown().problems.text).toBe(TOO_MUCH);
  form.change({ ecLevel: 'L' });
  expect(shown().problems.text).toBeUndefined();
  pause();
  expect(shown().drawing.ecLevel).toBe('L');
});

test('the preview goes at once when the draft has no code, and an old one never comes back', () => {
  form.changeField('text', 'Gate 4');
  pause();
  form.changeField('text', '');
  expect(shown().drawing).toBeUndefined();
  form.changeField('text', 'B');
  expect(shown().drawing).toBeUndefined();
});

test('a problem shows once its field is left, not while it is first typed in', () => {
  form.changeType('url');
  form.changeField('url', 'htt');
  expect(shown().problems.url).toBeUndefined();
  form.leaveField('url');
  expect(shown().problems.url).toMatch('must start with');
});

test('each type keeps its own fields', () => {
  form.changeType('email');
  form.changeField('email', 'stores@example.org');
  form.changeType('contact');
  form.changeField('company', 'Oak');
  expect(form.submit().payload).not.toMatch('EMAIL');
  form.changeType('email');
  expect(form.submit().payload).toBe('mailto:stores@example.org');
});

test('clearing keeps the type, the style and what was typed during the save', () => {
  form.changeField('text', 'from before');
  form.changeType('contact');
  form.change({ fields: { company: 'Oak', phone: '555 0100' }, label: 'Desk', ecLevel: 'H' });
  const saved = shown().draft;
  form.changeField('company', 'Ash');
  form.clear(saved);
  expect(shown().draft).toEqual({
    ...EMPTY_DRAFT,
    type: 'contact',
    ecLevel: 'H',
    fields: { company: 'Ash' },
  });
  form.changeType('text');
  expect(shown().draft.fields).toEqual({});
});
