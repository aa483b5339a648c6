import {
  createContext,
  use,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';

type QueueState = [sheetIds: string[], setSheetIds: Dispatch<SetStateAction<string[]>>];

const SheetQueueContext = createContext<QueueState | null>(null);

/** iOS presents one modal at a time from each parent, so sibling sheets wait in a queue. */
export function SheetQueue({ children }: { children: ReactNode }): ReactElement {
  const queueState = useState<string[]>([]);
  return <SheetQueueContext value={queueState}>{children}</SheetQueueContext>;
}

/** Keeps the calling component in the queue while it is mounted. */
export function useIsFirstInSheetQueue(): boolean {
  const sheetId = useId();
  const queueState = use(SheetQueueContext);
  if (!queueState) throw new Error('Sheet must be rendered inside UiProvider');
  const [sheetIds, setSheetIds] = queueState;

  useEffect(() => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => {
      setSheetIds((ids) => ids.filter((id) => id !== sheetId));
    };
  }, [sheetId, setSheetIds]);

  return sheetIds[0] === sheetId;
}
