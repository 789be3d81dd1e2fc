// Makes a stand-in device fail or hang on demand.
import { failedExtras } from '../../utils/bestEffort';

/** By device name: 'fail' or 'hang'. */
export const faults = {};

export function clearFaults() {
  Object.keys(faults).forEach((name) => delete faults[name]);
  failedExtras.setState(failedExtras.getInitialState());
}

/** For a synchronous native call, which can throw and cannot hang. */
export function mayFail(device) {
  if (faults[device]) throw new Error(`The ${device} failed`);
}

/** Wraps an asynchronous native call. */
export const faulty =
  (device, call = () => {}) =>
  async (...values) => {
    if (faults[device] === 'hang') await new Promise(() => {});
    mayFail(device);
    return call(...values);
  };
