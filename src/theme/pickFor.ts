/** The same choice for the same key, on every screen and device. */
export function pickFor<Choice>(
  key: string,
  choices: readonly [Choice, ...Choice[]],
): Choice {
  const hash = Array.from(key).reduce(
    (total, letter) => (total * 131 + letter.charCodeAt(0)) % 65_521,
    0,
  );
  return choices[hash % choices.length] ?? choices[0];
}
