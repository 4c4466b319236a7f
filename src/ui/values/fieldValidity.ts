import { createContext, useContext, useEffect, useReducer } from 'react';

/** Adds `change` to the number of invalid fields in the enclosing form, which then cannot save. */
export const InvalidFieldCountContext = createContext<((change: 1 | -1) => void) | null>(null);

export function useReportInvalidField(isInvalid: boolean): void {
  const changeInvalidFieldCount = useContext(InvalidFieldCountContext);
  useEffect(() => {
    if (!isInvalid || !changeInvalidFieldCount) return;
    changeInvalidFieldCount(1);
    return () => changeInvalidFieldCount(-1);
  }, [isInvalid, changeInvalidFieldCount]);
}

/** Returns whether all fields are valid, and the value for `InvalidFieldCountContext`. */
export function useFieldValidity(): [boolean, (change: 1 | -1) => void] {
  const [invalidFieldCount, changeInvalidFieldCount] = useReducer(
    (count: number, change: 1 | -1) => count + change,
    0,
  );
  return [invalidFieldCount === 0, changeInvalidFieldCount];
}
