import {useCallback, useMemo, useState} from 'react';
import type {Recap, RecapGroup} from '../../models/repositories';

const NUMBERS_PER_ITEM = 24;
/** A longer block starts folded, so that it does not push the other groups' totals out of view. */
const SHORT_BLOCK = 12;

type Block = {isOpen?: boolean; numbers?: string[]};

export type BlockItem = {key: string; recap: Recap; group: RecapGroup} & (
  | {part: 'heading'; isOpen: boolean}
  /** Stands for the numbers until it has been drawn, and has read them. */
  | {part: 'unread'}
  | {part: 'numbers'; numbers: string[]; start: number; end: number}
);

const itemsOf = (recap: Recap, group: RecapGroup, block: Block = {}): BlockItem[] => {
  const {isOpen = group.count <= SHORT_BLOCK, numbers} = block;
  const {id} = group.party;
  const heading: BlockItem = {key: id, recap, group, part: 'heading', isOpen};
  if (!isOpen) {
    return [heading];
  }
  if (!numbers) {
    return [heading, {key: `${id} 0`, recap, group, part: 'unread'}];
  }
  const items: BlockItem[] = [heading];
  for (let start = 0; start < numbers.length; start += NUMBERS_PER_ITEM) {
    const end = start + NUMBERS_PER_ITEM;
    items.push({key: `${id} ${start}`, recap, group, part: 'numbers', numbers, start, end});
  }
  return items;
};

/** The recap cut into short items, so that a list draws only those in view. */
export const useBlocks = (recap: Recap | undefined) => {
  // By the group itself, so that another recap starts afresh.
  const [blocks, setBlocks] = useState(new Map<RecapGroup, Block>());
  const change = useCallback(
    (group: RecapGroup, changed: Block) =>
      setBlocks(previous => {
        const isSameRecap = recap?.groups.some(other => previous.has(other));
        return new Map(isSameRecap ? previous : []).set(group, {
          ...previous.get(group),
          ...changed,
        });
      }),
    [recap],
  );
  const items = useMemo(
    () => recap?.groups.flatMap(group => itemsOf(recap, group, blocks.get(group))) ?? [],
    [recap, blocks],
  );
  return {items, change};
};
