// "Son of", "daughter of" and titles, which nobody is known by.
const NOT_NAMES =
  /^(bin|binti|bt|bte|a\/[lp]|[sd]\/o|anak|hj|hjh|haji|hajah|dato'?|datuk|datin|dr|@)\.?$/i;

export function initialsOf(name: string): string {
  const words = name.split(/\s+/).filter(word => word && !NOT_NAMES.test(word));
  return words
    .slice(0, 2)
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}
