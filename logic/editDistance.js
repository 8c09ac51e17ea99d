/** Whether at most `edits` insertions, deletions, changes or swaps make them equal. */
export function isWithin(edits, one, other) {
  if (Math.abs(one.length - other.length) > edits) {
    return false;
  }
  let same = 0;
  while (same < one.length && one[same] === other[same]) {
    same += 1;
  }
  if (same === one.length || same === other.length) {
    return true;
  }
  const after = (inOne, inOther) =>
    isWithin(edits - 1, one.slice(same + inOne), other.slice(same + inOther));
  const isSwap = one[same] === other[same + 1] && one[same + 1] === other[same];
  return (
    edits > 0 &&
    (after(1, 1) || after(1, 0) || after(0, 1) || (isSwap && after(2, 2)))
  );
}
