/** Returns `count` with `noun` in its regular English plural where needed: "1 word", "2 words". */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-GB')} ${noun}${count === 1 ? '' : 's'}`
}
