/** Whether `typed` is `name` with one character wrong, or with one too many. */
export function isOneSlipFrom(typed: string, name: string): boolean {
  const extra = typed.length - name.length;
  if (extra !== 0 && extra !== 1) return false;

  let at = 0;
  while (at < name.length && typed[at] === name[at]) at += 1;
  return typed.endsWith(name.slice(at + 1 - extra));
}

const sorted = (text: string) => [...text].sort().join("");

/** Whether `typed` has the right characters in any order, as 北京航天航空大学 and 深圳哈工大 do. */
export function isReordering(typed: string, name: string): boolean {
  return (
    typed.length === name.length &&
    name.includes(typed.charAt(0)) &&
    sorted(typed) === sorted(name)
  );
}
