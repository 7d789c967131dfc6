import {createPacer, runPaced, type Steps, type Task} from './task';

const ITEMS_PER_STEP = 200;

function* visitAll<Item>(items: readonly Item[], visit: (item: Item) => void): Steps {
  for (let start = 0; start < items.length; start += ITEMS_PER_STEP) {
    items.slice(start, start + ITEMS_PER_STEP).forEach(visit);
    yield start / items.length;
  }
}

/** A `forEach` that lets the screen run. */
export const forEachPaced = <Item>(
  items: readonly Item[],
  task: Task,
  visit: (item: Item) => void,
) => runPaced(visitAll(items, visit), createPacer(task));
