import {createPacer, runPaced, type Steps, type Task} from './task';

const ITEMS_PER_STEP = 50;

type Visit<Item> = (item: Item, index: number) => unknown;

export function* visitAll<Item>(items: readonly Item[], visit: Visit<Item>): Steps {
  for (let index = 0; index < items.length; index++) {
    visit(items[index] as Item, index);
    if (index % ITEMS_PER_STEP === 0) {
      yield index / items.length;
    }
  }
}

/** A `forEach` that lets the screen run. A long one does not add to the slice of the work before. */
export const forEachPaced = async <Item>(
  items: readonly Item[],
  task: Task,
  visit: Visit<Item>,
) => {
  const pacer = createPacer(task);
  if (items.length > ITEMS_PER_STEP) {
    await pacer.pause(0);
  }
  await runPaced(visitAll(items, visit), pacer);
};
