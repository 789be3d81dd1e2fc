// The records of an archive, and the rules that each must meet: those of the app's own input.
import * as v from 'valibot';

import { ID_PATTERN } from './format';
import { MAX_LENGTH, MAX_PAYLOAD, MAX_QUANTITY } from '../../constants/limits';
import { LIST } from '../../constants/listFiles';
import { DEFAULT_SETTINGS, LATEST_TIME, parseSetting } from '../../utils/settings';
import { lengthOf, storable } from '../../utils/text';

// A scan's seq is about 1,024 times its time, and later scans need room above it.
const LAST_SEQ = LATEST_TIME * 1024;
// These tell of one phone, not of the user's choices.
const OWN_SETTINGS = ['lastBackupAt', 'locationBannerShown'];

export const ARCHIVED_SETTINGS = Object.keys(DEFAULT_SETTINGS).filter(
  (name) => !OWN_SETTINGS.includes(name),
);

const fits = (text, limit) => text.length <= limit || lengthOf(text) <= limit;

// Each rule is one call, as a pipe of several costs seconds over a large archive.
const text = (limit, least = 1) =>
  v.custom(
    (value) =>
      typeof value === 'string' &&
      value.length >= least &&
      fits(value, limit) &&
      storable(value) === value,
  );
const between = (least, most, isKind = Number.isFinite) =>
  v.custom((value) => isKind(value) && value >= least && value <= most);
const whole = (least, most) => between(least, most, Number.isInteger);
const matching = (pattern) => v.custom((value) => typeof value === 'string' && pattern.test(value));

const id = matching(ID_PATTERN);
const time = between(0, LATEST_TIME);
const flag = v.picklist([0, 1]);
const color = matching(/^#[\da-f]{6}$/i);
const name = text(MAX_LENGTH.name);

const FIELDS = {
  scans: {
    seq: whole(0, LAST_SEQ),
    id,
    sessionId: id,
    // Any name: History shows a format that it does not know, so a backup can hold one.
    format: matching(/^\w{1,32}$/),
    scannedAt: time,
    updatedAt: time,
    isDuplicate: flag,
    quantity: whole(1, MAX_QUANTITY),
    latitude: v.nullable(between(-90, 90)),
    longitude: v.nullable(between(-180, 180)),
    accuracyM: v.nullable(v.number()),
    locationStatus: v.picklist(['off', 'ok', 'denied', 'unavailable']),
    note: text(MAX_LENGTH.note, 0),
    text: text(LIST.codeLength),
    rawText: text(LIST.codeLength),
  },
  sessions: {
    id,
    name: v.nullable(name),
    listId: v.nullable(id),
    startedAt: time,
    endedAt: time,
    updatedAt: time,
  },
  lists: { id, name, usedOnce: flag, createdAt: time, updatedAt: time },
  entries: {
    code: text(LIST.codeLength),
    name: v.nullable(text(LIST.nameLength)),
    expected: v.nullable(whole(0, LIST.expected)),
  },
  codes: {
    id,
    type: v.string(),
    fields: v.record(v.string(), v.string()),
    payload: text(MAX_PAYLOAD.L),
    label: v.nullable(name),
    fgColor: color,
    bgColor: color,
    ecLevel: v.picklist(Object.keys(MAX_PAYLOAD)),
    createdAt: time,
    updatedAt: time,
  },
  settings: { name: v.string(), value: v.unknown() },
};

const ACROSS_FIELDS = {
  scans: (scan) =>
    (scan.latitude === null) === (scan.longitude === null) &&
    (scan.text === scan.rawText || (scan.text.trim() && fits(scan.text, MAX_LENGTH.scanText))),
  sessions: (session) => session.startedAt <= session.endedAt,
  settings: (setting) =>
    !ARCHIVED_SETTINGS.includes(setting.name) ||
    parseSetting(setting.name, JSON.stringify(setting.value)) !== undefined,
};

const SCHEMAS = Object.fromEntries(
  Object.entries(FIELDS).map(([kind, fields]) => [kind, v.object(fields)]),
);

export const fieldNames = (kind) => Object.keys(FIELDS[kind]);

export const isSoundRecord = (kind, record) =>
  v.is(SCHEMAS[kind], record) && Boolean(ACROSS_FIELDS[kind]?.(record) ?? true);

/** Records as lines of JSON, with only the format's fields, in its order. */
export function encodeRecords(kind, records) {
  const names = fieldNames(kind);
  let lines = '';
  for (const record of records) {
    const kept = {};
    for (const field of names) kept[field] = record[field];
    lines += `${JSON.stringify(kept)}\n`;
  }
  return new TextEncoder().encode(lines);
}
