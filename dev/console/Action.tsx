import { useState, useTransition, type PropsWithChildren } from 'react';

type Props = PropsWithChildren<{ run(): Promise<unknown> }>;

/** A button that waits for its work, and shows the error if that fails. In a form, it submits. */
export function Action({ run, children }: Props) {
  const [busy, start] = useTransition();
  const [failure, setFailure] = useState<string>();
  const perform = async () => {
    setFailure(undefined);
    await run().catch((error: Error) => setFailure(error.message));
  };
  return (
    <>
      <button
        disabled={busy}
        onClick={event => {
          event.preventDefault();
          start(perform);
        }}
      >
        {children}
      </button>
      {failure && <span role="alert">{failure}</span>}
    </>
  );
}
