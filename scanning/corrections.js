// What the toast's buttons do to a scan: Add one, Quantity, Note and Undo.
import { MAX_QUANTITY } from '../constants/limits';
import { t } from '../locales';
import { UserError } from '../utils/errors';

const CHANGES_KEPT = 1000;

/** Each action takes the scan that was shown, resolves after its commit, and throws if that fails. */
export function createCorrections({ store, history, clock, toast, onCounted }) {
  // Changes of quantity as `{ id, from, to }`, latest last.
  let changes = [];
  let previous = Promise.resolve();

  // In order, so that an Undo straight after Add one reverses that.
  function inTurn(action) {
    const result = previous.then(action);
    previous = result.catch(() => {});
    return result;
  }

  async function edit(id, change) {
    const before = await store.scans.edit(id, change, clock.wall());
    if (!before) throw new UserError(t('scan.gone'));
    return before;
  }

  const changeQuantity = (id, quantityAfter) =>
    inTurn(async () => {
      const { quantity: from } = await edit(id, ({ quantity }) => {
        if (quantityAfter(quantity) <= MAX_QUANTITY) return { quantity: quantityAfter(quantity) };
        throw new UserError(t('quantity.invalid', { limit: MAX_QUANTITY }));
      });
      const to = quantityAfter(from);
      if (to !== from) changes = [...changes.slice(1 - CHANGES_KEPT), { id, from, to }];
    });

  return {
    async addOne(scan) {
      toast.keep(scan);
      await changeQuantity(scan.id, (quantity) => quantity + 1);
      onCounted();
    },

    setQuantity: ({ id }, quantity) => changeQuantity(id, () => quantity),

    setNote: ({ id }, note) => inTurn(() => edit(id, { note })),

    /**
     * Reverses the last change of quantity, or else removes the scan if `mayRemove(scan)` agrees.
     * Resolves to 'quantity', 'scan', or null if nothing was done.
     */
    undo: ({ id }, mayRemove = () => true) =>
      inTurn(async () => {
        const scan = await store.scans.get(id);
        const last = changes.findLast((change) => change.id === id);
        // A quantity that was edited elsewhere since is not ours to reverse.
        if (scan && last?.to === scan.quantity) {
          await edit(id, { quantity: last.from });
          changes = changes.filter((change) => change !== last);
          return 'quantity';
        }
        if (!scan || !(await mayRemove(scan))) return null;
        await history.removeScans({ seqs: [scan.seq] });
        return 'scan';
      }),
  };
}
