import { useDebounce } from "use-debounce";

const DEBOUNCE_DELAY_MS = 300;

/** Follows `value` once the user pauses, so that a request is not sent for each keystroke. */
export function useDebouncedInput<Value>(value: Value): Value {
  const [debouncedValue] = useDebounce(value, DEBOUNCE_DELAY_MS);
  return debouncedValue;
}
