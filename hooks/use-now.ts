import moment from "moment";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

/** The time, refreshed on each minute and on return to the app, so that dates roll over at midnight. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const refresh = () => setNow(new Date());
    const timer = setTimeout(
      refresh,
      moment(now).endOf("minute").diff(moment()) + 1,
    );
    const subscription = AppState.addEventListener("change", refresh);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [now]);

  return now;
}
