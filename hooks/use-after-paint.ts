import { startTransition, useEffect, useState } from "react";

/** Follows `value` one painted frame behind, so that what is drawn from it never delays what is not. */
export function useAfterPaint<Value>(value: Value, initial: Value): Value {
  const [shown, setShown] = useState(initial);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => startTransition(() => setShown(value)));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [value]);

  return shown;
}

/** False until the caller's first frame has been painted. */
export const useHasPainted = (): boolean => useAfterPaint(true, false);
