import { useEffect, useEffectEvent, useState } from 'react';
import { poll } from '../poll';

/** The latest result of `read`, which is asked each second. It is undefined until the first. */
export function usePolled<Value>(read: () => Promise<Value>) {
  const [value, setValue] = useState<Value>();
  const refresh = useEffectEvent(async () => setValue(await read()));
  useEffect(() => poll(() => refresh()), []);
  return value;
}
