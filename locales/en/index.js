// Every user-facing text, in English.
import camera from './camera';
import common from './common';
import create from './create';
import errors from './errors';
import exchange from './exchange';
import extras from './extras';
import history from './history';
import lists from './lists';
import scan from './scan';
import settings from './settings';
import storage from './storage';

export default {
  ...camera,
  ...common,
  ...create,
  ...errors,
  ...exchange,
  ...extras,
  ...history,
  ...lists,
  ...scan,
  ...settings,
  ...storage,
};
