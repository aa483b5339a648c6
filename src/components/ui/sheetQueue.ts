import {
  createContext,
  type Dispatch,
  type SetStateAction,
  use,
  useEffect,
  useId,
  useMemo,
  useState,
} from 'react';

interface SheetQueue {
  sheetIds: string[];
  setSheetIds: Dispatch<SetStateAction<string[]>>;
  /** True while the sheet that holds this queue closes, which closes the queued sheets too. */
  isParentClosing: boolean;
}

/** iOS presents one modal at a time from each parent, so sibling sheets wait in a queue. */
export const SheetQueueContext = createContext<SheetQueue | null>(null);

export function useNewSheetQueue({ isParentClosing }: { isParentClosing: boolean }): SheetQueue {
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  return useMemo(() => ({ sheetIds, setSheetIds, isParentClosing }), [sheetIds, isParentClosing]);
}

export function useSheetQueue(): SheetQueue {
  const queue = use(SheetQueueContext);
  if (!queue) throw new Error('Sheet must be rendered inside UiProvider');
  return queue;
}

/** Keeps the calling component in the queue while it is mounted. */
export function useIsFirstInSheetQueue(): boolean {
  const sheetId = useId();
  const { sheetIds, setSheetIds } = useSheetQueue();

  useEffect(() => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => {
      setSheetIds((ids) => ids.filter((id) => id !== sheetId));
    };
  }, [sheetId, setSheetIds]);

  return sheetIds[0] === sheetId;
}
