import { webAddress } from '../../pages/addressRules';
import type { Output, Task } from '../tool';

const WITH_SCHEME = /https?:\/\/[^\s<>"“”，。]+/gi;
const WITHOUT_SCHEME =
  /(?<=^|[\s("“<])[\w-]+(?:\.[\w-]+)+(?:[:/?][^\s<>"“”，。]*)?(?![\w.-]*@)/g;
const MAX_CLOSING_MARKS = 3;

function normalised(address: string): string | undefined {
  const hasScheme = /^[a-z]+:\/\//i.test(address);
  return webAddress(hasScheme ? address : `https://${address}`)?.href.split(
    '#',
  )[0];
}

/** A closing bracket or full stop may belong to the address or to the sentence. */
function withAndWithoutClosing(address: string): string[] {
  return Array.from(
    { length: MAX_CLOSING_MARKS + 1 },
    (_, cut) => address.length - cut,
  )
    .filter(end => /^[.,;:!?)\]']*$/.test(address.slice(end)))
    .map(end => address.slice(0, end));
}

function typedIn(text: string): string[] {
  return [WITH_SCHEME, WITHOUT_SCHEME]
    .flatMap(pattern => text.match(pattern) ?? [])
    .flatMap(withAndWithoutClosing);
}

/** The address to fetch, if the user typed it or an earlier step cited it. */
export function givenAddress(
  address: string,
  task: Task,
  inputs: Output[],
): string | undefined {
  const typed = [task, ...task.earlier].flatMap(({ question }) =>
    typedIn(question),
  );
  const cited = inputs
    .flatMap(({ findings, tables = [] }) => [...findings, ...tables])
    .flatMap(({ citations = [] }) => citations)
    .flatMap(({ url }) => url ?? []);
  const wanted = normalised(address);
  return [...typed, ...cited].map(normalised).find(given => given === wanted);
}
