/** Joins two lists that are each in row order. A sort would hold the screen at 50,000 rows. */
export const mergeByRow = <A extends {row: number}, B extends {row: number}>(
  first: readonly A[],
  second: readonly B[],
): (A | B)[] => {
  const merged: (A | B)[] = [];
  let [i, j] = [0, 0];
  for (let a = first[i], b = second[j]; a && b; a = first[i], b = second[j]) {
    if (a.row <= b.row) {
      merged.push(a);
      i++;
    } else {
      merged.push(b);
      j++;
    }
  }
  return merged.concat(first.slice(i), second.slice(j));
};

/** Whether a list in row order holds this row. */
export const hasRow = (notes: readonly {row: number}[], row: number) => {
  let [low, high] = [0, notes.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    [low, high] = (notes[middle]?.row ?? row) < row ? [middle + 1, high] : [low, middle];
  }
  return notes[low]?.row === row;
};
