// Guesses which columns hold the code, the name and the expected quantity.
import { codeOf, isCodeLike, isRetail, isRoundedNumber, quantityOf } from './cells';
import { isAboutOrder, isAboutTickets, meaningOf, ownExportOf } from './headings';

const shareOf = (values, test) => values.filter(test).length / Math.max(1, values.length);

function describe(index, heading, rows) {
  const values = rows.map(({ cells }) => codeOf(cells[index]?.slice(0, 200))).filter(Boolean);
  const rounded = shareOf(values, isRoundedNumber);
  const isCounter = (value, at) => Number(value) === Number(values[0]) + at;
  // The answers to "In stock?" may be written as 1 and 0.
  const isYesOrNo = heading.endsWith('?') && !values.some((value) => quantityOf(value) > 1);
  const meaning = meaningOf(heading);
  return {
    index,
    meaning: isYesOrNo && meaning?.role === 'quantity' ? { role: 'other', rank: 0 } : meaning,
    isOrder: isAboutOrder(heading),
    isText: values.length > 0 && !values.some((value) => /\d/.test(value)),
    fill: values.length / rows.length,
    // Rounding makes different codes equal, and the user must hear of it.
    variety: Math.max(rounded, new Set(values).size / Math.max(1, values.length)),
    retail: rounded + shareOf(values, isRetail),
    codes: shareOf(
      values,
      (value) => value.length > 3 && !/@|^\d+[.,]\d+$/.test(value) && isCodeLike(value),
    ),
    words: shareOf(
      values,
      (value) => /\p{L}{2}/u.test(value) && !value.includes('@') && !isCodeLike(value),
    ),
    counts: shareOf(values, (value) => quantityOf(value) !== null),
    smallCounts: shareOf(values, (value) => /^(0|[1-9]\d{0,3})$/.test(String(quantityOf(value)))),
    isRowNumber: values.length > 2 && values.every(isCounter),
  };
}

const rankAs = (role, { meaning }) => (meaning?.role === role ? meaning.rank : 0);

function codeScore(column) {
  const { meaning, fill, variety, codes, retail, words } = column;
  if (fill === 0) return 0;
  const byValues = 30 * codes * variety + 60 * retail + 4 * fill * variety + 1;
  // A Ticket column may hold VIP and Standard.
  const trust = Math.max(0.3, variety) * (words > 0.9 && rankAs('code', column) < 80 ? 0.3 : 1);
  return meaning && meaning.role !== 'code'
    ? byValues * (meaning.role === 'name' ? 0.6 : 0.2)
    : byValues + rankAs('code', column) * trust;
}

/** The first of those with the highest score, or null if none scores. */
function bestOf(columns, scoreOf) {
  const best = Math.max(...columns.map(scoreOf));
  return best > 0 ? columns.find((column) => scoreOf(column) === best) : null;
}

function nameColumns(columns) {
  const [first, last] = ['firstName', 'lastName'].map((role) =>
    bestOf(columns, (column) => rankAs(role, column)),
  );
  const name = bestOf(columns, (column) => {
    const { meaning, words, variety, fill, counts } = column;
    if (meaning) return fill > 0 && counts < 0.9 ? rankAs('name', column) : 0;
    return words > 0.5 ? words * variety * fill : 0;
  });
  const isFull = name && rankAs('name', name) > 90;
  // Beside a first name, a plain Name is the family's.
  const family = last ?? (name && rankAs('name', name) === 80 ? name : null);
  const parts = first && !isFull ? [first, family] : [name ?? last];
  return parts.filter(Boolean).map(({ index }) => index);
}

function stockColumn(columns, mayGoByValues) {
  const named = bestOf(columns, (column) => (column.counts > 0 ? rankAs('quantity', column) : 0));
  if (named) return named;
  // With no readable value it still makes this a stock list, and the preview counts its rows.
  const unread = columns.find((column) => rankAs('quantity', column) >= (column.isText ? 80 : 70));
  if (unread) return unread;
  const unnamed = columns.filter(
    ({ meaning, smallCounts, isRowNumber, index }) =>
      !meaning && smallCounts > 0.7 && !(isRowNumber && index === 0),
  );
  return mayGoByValues && unnamed.length === 1 ? unnamed[0] : null;
}

/** Whether an order of 4 has 4 on each of its codes, rather than one code that admits 4. */
function isRepeatedInOrders(rows, order, code, quantity) {
  const several = rows
    .map(({ cells }) => cells)
    .filter((cells) => cells[order]?.trim() && quantityOf(cells[quantity]) > 1);
  const isRepeated = (one) =>
    several.some(
      (other) =>
        other[order] === one[order] &&
        other[quantity] === one[quantity] &&
        other[code] !== one[code],
    );
  return shareOf(several, isRepeated) > 0.5;
}

function admissionsColumn(columns, code, rows) {
  const named = bestOf(columns, (column) => {
    const rank = rankAs('quantity', column);
    // In a ticket shop's export, Total and Amount are money.
    return column.counts > 0 && rank > 20 ? rank : 0;
  });
  const isOfOrder = ({ isOrder, index }) =>
    isOrder && isRepeatedInOrders(rows, index, code.index, named.index);
  return named && !columns.some(isOfOrder) ? named : null;
}

/**
 * Resolves to `{ code, names, quantity, isOfTickets, score }`: column indexes (no quantity is null)
 * and how sure the code's is.
 */
export async function guessColumns(headings, rows, width, pace) {
  const own = ownExportOf(headings);
  if (own) {
    const names = headings.includes('name') ? [headings.indexOf('name')] : [];
    const [code, quantity] = [own.code, own.quantity].map((name) => headings.indexOf(name));
    return { code, names, quantity, isOfTickets: false, score: Infinity };
  }

  const columns = [];
  for (let index = 0; index < width; index += 1) {
    columns.push(describe(index, headings[index] ?? '', rows));
    await pace();
  }
  const code = bestOf(columns, codeScore) ?? columns[0];
  const others = columns.filter((column) => column !== code);
  const isOfTickets = isAboutTickets(headings);
  // Beside a guest or an asset, a number under an unknown heading may be a table or a floor.
  const quantity = isOfTickets
    ? admissionsColumn(others, code, rows)
    : stockColumn(others, headings.length === 0 || code.retail >= 0.5);
  return {
    code: code.index,
    names: nameColumns(others),
    quantity: quantity?.index ?? null,
    isOfTickets,
    score: codeScore(code),
  };
}
