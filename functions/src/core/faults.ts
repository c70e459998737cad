/** An error's kind and where it was thrown. Its message may quote a phone number or a name. */
export const describeFault = (error: unknown) =>
  error instanceof Error
    ? {
        name: error.name,
        code: 'code' in error ? error.code : undefined,
        frames: error.stack?.match(/^ {4}at .*/gm)?.map(line => line.trim()),
      }
    : { name: typeof error };
