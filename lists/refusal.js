// The error for a file that cannot be a list.
import { t } from '../locales';
import { UserError } from '../utils/errors';

export const refusal = (cause, values) => new UserError(t(`lists.refused.${cause}`, values));
