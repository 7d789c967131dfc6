/** Yields the texts of several sorted lists in one order. Meant for a few dozen lists. */
export function* mergeSorted(lists: string[][]) {
  // Reversed, so that each list's next text is its last.
  const stacks = lists.map(list => list.slice().reverse());
  for (;;) {
    let least: string | undefined;
    let owner: string[] = [];
    for (const stack of stacks) {
      const next = stack[stack.length - 1];
      if (next !== undefined && (least === undefined || next < least)) {
        least = next;
        owner = stack;
      }
    }
    if (least === undefined) {
      return;
    }
    owner.pop();
    yield least;
  }
}
