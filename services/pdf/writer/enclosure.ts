/** A comment, a name, a bracket, or an operator. Numbers are passed over. */
const TOKEN = /%[^\r\n]*|<<|>>|[([\]<>]|[/A-Za-z][^\0\t\n\f\r /[\]<>(){}%]*/g;
const IN_STRING = /\\[^]|[()]/g;
const IMAGE_END = /[\0\t\n\f\r >]EI(?=[\0\t\n\f\r ]|$)/g;
const CLOSERS = new Map(
  Object.entries({ q: 'Q', BT: 'ET', BMC: 'EMC', BDC: 'EMC', '[': ']', '<': '>', '<<': '>>', '(': ')' }),
);
const CLOSING = new Set(CLOSERS.values());

function* tokensOf(content: string): Generator<string> {
  let at = 0;
  const next = (pattern: RegExp): string | undefined => {
    pattern.lastIndex = at;
    const found = pattern.exec(content);
    if (found) at = pattern.lastIndex;
    return found?.[0];
  };
  let brackets = 0;
  for (let token = next(TOKEN); token; token = next(brackets ? IN_STRING : TOKEN)) {
    brackets += Number(token === '(') - Number(token === ')');
    if (token === 'ID') next(IMAGE_END);
    yield token;
  }
}

/**
 * What must go around a page's content for more to be drawn as on a fresh page. Real files save their graphics state
 * more often than they restore it, or less often, or are cut off in the middle of a word.
 */
export function enclosureOf(content: string): { before: string; after: string } {
  const owed: string[] = [];
  let saves = 1;
  for (const token of tokensOf(content)) {
    const closer = CLOSERS.get(token);
    if (closer) owed.push(closer);
    if (!CLOSING.has(token)) continue;
    const opened = owed.lastIndexOf(token);
    if (opened >= 0) owed.splice(opened, 1);
    else if (token === 'Q') saves++;
  }
  return { before: 'q\n'.repeat(saves), after: `\n${[...owed.reverse(), 'Q'].join(' ')}\n` };
}
